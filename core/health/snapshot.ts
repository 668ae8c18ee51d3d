import { z } from 'zod/v3';
import { type Failure, failureKindSchema, type Schema, SERVICE_NAMES } from '../model';
import { QUEUE_NAMES, type QueueDepth } from '../queues/catalog';

/** It names no `message`, so parsing a snapshot removes the server's own words. */
const failureSchema: Schema<Failure> = z.object({
  kind: failureKindSchema,
  httpStatus: z.number().optional(),
  scope: z.string().optional(),
});

const serviceCheckSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['pass', 'fail']), pingMs: z.number() }),
  z.object({ state: z.literal('error'), failure: failureSchema }),
]);
const serviceChecksSchema = z.record(z.enum(SERVICE_NAMES), serviceCheckSchema);

const name = z.enum(QUEUE_NAMES);
const queueDepthSchema: Schema<QueueDepth> = z.discriminatedUnion('state', [
  z.object({ name, state: z.literal('read'), size: z.number() }),
  z.object({ name, state: z.literal('notReported') }),
  z.object({ name, state: z.literal('failed'), failure: failureSchema }),
]);

const attemptSchema = z.object({ at: z.number(), failure: failureSchema.nullable() });

/** All that is known of one server's health. Its status is derived from this, never kept. */
export const snapshotSchema = z.object({
  /** When `services` last changed. */
  checkedAt: z.number().nullable(),
  services: serviceChecksSchema,
  /** The proof of the key, asked for only where Cloud refuses every service check. */
  api: serviceCheckSchema.nullable(),
  /** What is shown as stale while no service answers. */
  lastAnswered: z.object({ at: z.number(), services: serviceChecksSchema }).nullable(),
  /** Whether the keyless version route answered. Null while that is being found out. */
  reachable: z.boolean().nullable(),
  version: z.string().nullable(),

  queues: z.array(queueDepthSchema),
  /** When every queue was last read. Single depths may be newer. */
  queuesReadAt: z.number().nullable(),

  /** The last one known, which outlives a failed check. */
  certificate: z
    .object({ domain: z.string(), issuer: z.string().nullable(), expiresAt: z.number() })
    .nullable(),
  certificateCheck: attemptSchema.nullable(),
  /** Seconds behind NTP, from the latest time check. */
  driftSec: z.number().nullable(),
  timeCheck: attemptSchema.nullable(),
  /** Seconds behind the phone, from a reply's Date header. */
  behindPhoneSec: z.number().nullable(),
  /** Until the certificate and the time have been tried once, no Healthy is claimed. */
  slowChecksTried: z.boolean(),

  /** A 429 and the wait it asked for. The first complete round after that clears it. */
  pause: z.object({ at: z.number(), waitMs: z.number() }).nullable(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type ServiceCheck = z.infer<typeof serviceCheckSchema>;
export type ServiceChecks = z.infer<typeof serviceChecksSchema>;
export type CheckAttempt = z.infer<typeof attemptSchema>;

export const NEVER_CHECKED: Snapshot = {
  checkedAt: null,
  services: {},
  api: null,
  lastAnswered: null,
  reachable: null,
  version: null,
  queues: [],
  queuesReadAt: null,
  certificate: null,
  certificateCheck: null,
  driftSec: null,
  timeCheck: null,
  behindPhoneSec: null,
  slowChecksTried: false,
  pause: null,
};
