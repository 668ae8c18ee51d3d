import { z } from 'zod/v3';

/** A date as Appwrite writes it, in milliseconds. */
export const instant = z.string().transform(Date.parse).pipe(z.number());

/** Text that a version may leave out or send as null. */
export const optionalText = z
  .string()
  .nullish()
  .transform((text) => text ?? '');
