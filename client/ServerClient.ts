import type {
  Bucket,
  Collection,
  CollectionPath,
  Condition,
  Database,
  DocumentPath,
  Execution,
  ExecutionStatus,
  Failure,
  JsonObject,
  Page,
  QueueDepth,
  QueueName,
  ScopeArea,
  ServerFunction,
  ServiceName,
  Sort,
  StoredDocument,
  StoredFile,
  User,
} from '@midwatch/core';

export interface Connection {
  endpoint: string;
  projectId: string;
  /** Asked for each request, so that the client holds no key. Null if the key is gone. */
  readKey: () => Promise<string | null>;
}

/** Background calls share four slots for each host, and leave in this order. */
export type Lane = 'services' | 'queues' | 'rest';

export interface CallOptions {
  /** Aborting also drops a call that still waits for a slot. */
  signal?: AbortSignal;
  /** Leave it out for what the user tapped, which bypasses the slots. */
  lane?: Lane;
  /** A longer reply is given up as `tooLarge`. */
  maxBytes?: number;
  /** Told how much of a long reply has come, counted after decompression. */
  onProgress?: (receivedBytes: number) => void;
}

export interface PageOptions extends CallOptions {
  /** The previous page's `next`. */
  after?: string | null;
  limit?: number;
}

export interface QueueOptions extends CallOptions {
  /** The default is every queue that this server's version may have. */
  only?: readonly QueueName[];
  /** Given each entry as it arrives. */
  onDepth?: (depth: QueueDepth) => void;
}

export interface Timing {
  /** From the moment the request left. */
  roundTripMs: number;
  /** The phone's clock minus the reply's Date header. Null where the header is unreadable. */
  behindPhoneSec: number | null;
}

export interface Certificate {
  domain: string;
  issuer: string | null;
  expiresAt: number;
}

export type ScopeFinding =
  | { state: 'granted' }
  | { state: 'missing'; scopes: string[] }
  | { state: 'unknown'; failure: Failure };

export interface ExecutionFilter {
  functionId: string;
  /** As stored. From 1.9 the server would otherwise pass off overdue runs as failed. */
  statuses: readonly ExecutionStatus[];
  createdAfter?: number;
  createdBefore?: number;
}

interface DocumentQuery extends CollectionPath {
  conditions?: readonly Condition[];
  /** Only these documents, of which there may be 1 to 100. */
  ids?: readonly string[];
  sort?: Sort;
}

export interface WriteOptions {
  /** Called with nothing awaited between it and the send. If it throws, nothing is sent. */
  beforeSend: () => void;
}

export interface GuardedWriteOptions extends WriteOptions {
  /** The last seen `updatedAt`. Servers that honour it refuse to touch a newer document. */
  ifUnchangedSince?: string;
}

/** Every method rejects with a ServerError and nothing else. */
export interface ServerReader {
  /** Sends no key, so it tells a reachable server from an unreachable one. */
  ping(options?: CallOptions): Promise<Timing & { version: string }>;
  /** The version from this installation's latest ping. It pings if none has answered yet. */
  version(options?: CallOptions): Promise<string>;
  /** Resolves if the server accepts this key for this project. */
  proveKey(options?: CallOptions): Promise<Timing>;
  readScopes(options?: CallOptions): Promise<Record<ScopeArea, ScopeFinding>>;

  health(
    service: ServiceName,
    options?: CallOptions,
  ): Promise<Timing & { status: 'pass' | 'fail' }>;
  /** One entry a queue. A failure is such an entry, so this never rejects. After a timeout, no more are sent. */
  queues(options?: QueueOptions): Promise<QueueDepth[]>;
  /** Holds only the counts that could be read. */
  failedJobs(options?: Omit<QueueOptions, 'onDepth'>): Promise<Partial<Record<QueueName, number>>>;
  certificate(options?: CallOptions): Promise<Certificate>;
  /** Seconds that the server is behind NTP. Before 1.9 this call can block a server worker. */
  timeDrift(options?: CallOptions): Promise<number>;

  listFunctions(options?: PageOptions): Promise<Page<ServerFunction>>;
  /** Downloads no run. Stops at TOTAL_CAP. */
  countExecutions(filter: ExecutionFilter, options?: CallOptions): Promise<number>;
  /** Newest first unless told otherwise. `bytes` is the size of the reply. */
  listExecutions(
    filter: ExecutionFilter,
    options?: PageOptions & { oldestFirst?: boolean },
  ): Promise<Page<Execution> & { bytes: number }>;
  getExecution(functionId: string, executionId: string, options?: CallOptions): Promise<Execution>;

  listDatabases(options?: PageOptions): Promise<Page<Database>>;
  getDatabase(databaseId: string, options?: CallOptions): Promise<Database>;
  listCollections(databaseId: string, options?: PageOptions): Promise<Page<Collection>>;
  getCollection(path: CollectionPath, options?: CallOptions): Promise<Collection>;
  /** To-many relations may be absent from listed documents. */
  listDocuments(query: DocumentQuery, options?: PageOptions): Promise<Page<StoredDocument>>;
  /** The fields named in `relations` are present, as IDs, on every server version. */
  getDocument(
    path: DocumentPath,
    options?: CallOptions & { relations?: readonly string[] },
  ): Promise<StoredDocument>;

  listBuckets(options?: PageOptions): Promise<Page<Bucket>>;
  listFiles(bucketId: string, options?: PageOptions): Promise<Page<StoredFile>>;
  listUsers(options?: PageOptions & { search?: string }): Promise<Page<User>>;
}

/** Writes are sent once and never retried. What `beforeSend` throws passes through unchanged. */
export interface ServerWriter {
  updateDocument(
    path: DocumentPath,
    changedFields: JsonObject,
    options: GuardedWriteOptions,
  ): Promise<StoredDocument>;
  /** `createdAt` is kept where the server allows it. */
  createDocument(
    path: DocumentPath,
    content: Pick<StoredDocument, 'data' | 'permissions' | 'createdAt'>,
    options: WriteOptions,
  ): Promise<StoredDocument>;
  deleteDocument(path: DocumentPath, options: GuardedWriteOptions): Promise<void>;
}

export interface ServerClient extends ServerReader, ServerWriter {}

export type MakeClient = (connection: Connection) => ServerClient;
