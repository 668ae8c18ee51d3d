export interface Page<Item> {
  items: Item[];
  /** Servers stop counting at TOTAL_CAP. Only a first page's total is meaningful. */
  total: number;
  /** Opaque: hand it back to get the following page. Null on the last one. */
  next: string | null;
}

export const TOTAL_CAP = 5000;

export interface Bucket {
  id: string;
  name: string;
  enabled: boolean;
}

export interface StoredFile {
  id: string;
  name: string;
  sizeBytes: number;
  mimeType: string;
  createdAt: number;
}

export interface User {
  id: string;
  name: string;
  email: string;
  phone: string;
  blocked: boolean;
  createdAt: number;
}

export interface ServerFunction {
  id: string;
  name: string;
  runtime: string;
  enabled: boolean;
  timeoutSec: number;
  logging: boolean;
}

export type ExecutionStatus = 'scheduled' | 'waiting' | 'processing' | 'completed' | 'failed';

/** A run as the server sent it. Its texts are not masked yet, so it must not enter a cache. */
export interface Execution {
  id: string;
  functionId: string;
  status: ExecutionStatus;
  /** Null where the run gave no HTTP response. */
  httpCode: number | null;
  durationSec: number;
  trigger: string;
  createdAt: number;
  /** When a delayed run was due to start. */
  scheduledAt: number | null;
  requestMethod: string;
  requestPath: string;
  deploymentId: string | null;
  logs: string;
  errors: string;
}
