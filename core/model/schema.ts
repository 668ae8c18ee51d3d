import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Reads `Value` out of input that is not trusted. */
export type Schema<Value = unknown, Input = unknown> = ZodType<Value, ZodTypeDef, Input>;
