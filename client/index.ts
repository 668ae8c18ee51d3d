export { createAppwriteClients } from './appwrite/createAppwriteClients';
export { DEADLINE_MS, type Fetch, MAX_REPLY_BYTES } from './http/transport';
export type * from './ServerClient';
