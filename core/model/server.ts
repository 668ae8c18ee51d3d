import { z } from 'zod/v3';

export const serverSchema = z.object({
  /** A changed endpoint or project gets a new ID, so nothing kept under the old one carries over. */
  id: z.string().min(1),
  name: z.string().min(1),
  kind: z.enum(['cloud', 'selfHosted']),
  /** Normalised, ending in /v1. Servers with one endpoint are projects of one installation. */
  endpoint: z.string().url(),
  projectId: z.string().min(1),
  /** The key's handle in the vault. */
  keyRef: z.string().min(1),
  createdAt: z.number(),
});

export type Server = z.infer<typeof serverSchema>;
export type ServerKind = Server['kind'];
export type ServerStatus = 'healthy' | 'degraded' | 'down' | 'unknown';

export const SERVICE_NAMES = ['db', 'cache', 'pubsub', 'storage'] as const;
export type ServiceName = (typeof SERVICE_NAMES)[number];

/** The parts of the app that a key's read scopes open. */
export const SCOPE_AREAS = ['health', 'functions', 'databases', 'storage', 'users'] as const;
export type ScopeArea = (typeof SCOPE_AREAS)[number];
