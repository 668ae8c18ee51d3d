import type {
  Bucket,
  Execution,
  QueueName,
  ServerFunction,
  ServiceName,
  StoredFile,
  User,
} from '@midwatch/core';

import type { Databases } from './databases/store';
import type { Version } from './protocol/versions';

/** A fixed count, or one that moves with time. */
export type Gauge = number | ((now: number) => number);

export type RunRecord = Omit<Execution, 'functionId'>;

export interface FunctionRecord extends ServerFunction {
  vars: Record<string, string>;
  runs: RunRecord[];
}

export interface BucketRecord extends Bucket {
  files: StoredFile[];
}

export interface KeyRecord {
  scopes: readonly string[];
  expired?: boolean;
}

export interface Project {
  /** By secret. */
  keys: Record<string, KeyRecord>;
  /** From `createDatabases`. */
  databases: Databases;
  functions: FunctionRecord[];
  buckets: BucketRecord[];
  users: User[];
}

export const WIRE_FAULTS = [
  'hang',
  'reset',
  'tls',
  /** The request is carried out, and then the connection drops. */
  'lostReply',
  'truncate',
  'redirect',
  'rateLimit',
  'html',
  'wrongShape',
] as const;
type WireFault = (typeof WIRE_FAULTS)[number];

export interface CannedReply {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

export type Fault = WireFault | CannedReply | null;

export interface LoggedRequest {
  at: number;
  method: string;
  url: string;
  /** With /v1, without the query. */
  path: string;
  /** By lower-case name. */
  headers: Record<string, string>;
  body: string | null;
}

/** One installation. Every field may be changed at any time, and the next request sees it. */
export interface StandInState {
  version: Version;
  /** By project ID. */
  projects: Record<string, Project>;
  /** The services whose own checks answer 500. */
  failing: ServiceName[];
  /** Every keyed route answers 500, as when the database or cache is gone. */
  outage: boolean;
  /** Stock servers give every key the health scope. False takes it from all of them. */
  healthScope: boolean;
  /** Refuses every project, as another Cloud region would. */
  wrongRegion: boolean;
  /** Which health routes Cloud shows. Nobody has recorded it, so all three are played. */
  cloudHealth: 'all' | 'some' | 'none';
  /** Null: the server cannot reach its own domain. */
  certificate: { daysLeft: number } | { expiresAt: number } | null;
  /** How far the server's clock is behind. It moves the Date header too. */
  driftSec: number;
  /** A silent time server makes /health/time hang before 1.9. */
  ntp: 'answers' | 'refused' | 'silent';
  queues: Partial<Record<QueueName, Gauge>>;
  failedJobs: Partial<Record<QueueName, Gauge>>;
  /** Every queue route answers 500. */
  queuesFailing: boolean;
  /** For every request, or chosen request by request. */
  fault: Fault | ((request: LoggedRequest) => Fault);
}

export function healthyState(): StandInState {
  return {
    version: '1.9.6',
    projects: {},
    failing: [],
    outage: false,
    healthScope: true,
    wrongRegion: false,
    cloudHealth: 'some',
    certificate: { daysLeft: 80 },
    driftSec: 0,
    ntp: 'answers',
    queues: {},
    failedJobs: {},
    queuesFailing: false,
    fault: null,
  };
}
