export { createAppwriteClients } from './appwrite/createAppwriteClients';
export { type Fetch, MAX_REPLY_BYTES } from './http/fetchAdapter';
export { DEADLINE_MS } from './http/transport';
export type * from './ServerClient';
