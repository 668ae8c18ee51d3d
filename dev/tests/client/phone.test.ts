import { MAX_REPLY_BYTES } from '@midwatch/client';
import { AbortController } from 'abort-controller';
import { Headers, Request, Response } from 'whatwg-fetch';
import { ALWAYS, clientOver, kindFrom } from './clients';

// React Native's own classes. Its Response cannot hold a stream, and its signals have no reason.
Object.assign(globalThis, { AbortController, Headers, Request, Response });

/** Shaped like a reply of expo/fetch, which does offer a stream. */
const expoReply = (status, text, headers = {}) => ({
  status,
  headers: new Headers(headers),
  body: new ReadableStream(),
  text: async () => text,
});

it('reads and writes with the classes that React Native has', async () => {
  const date = new Date().toUTCString();
  const fetch = jest.fn(async (_url, { method }) =>
    method === 'GET' ? expoReply(200, '{"version":"1.8.1"}', { Date: date }) : expoReply(204, ''),
  );
  const client = clientOver(fetch);
  expect(await client.ping()).toMatchObject({
    version: '1.8.1',
    behindPhoneSec: expect.any(Number),
  });
  await client.deleteDocument(
    { databaseId: 'shop', collectionId: 'items', documentId: 'i1' },
    ALWAYS,
  );
  expect(fetch.mock.lastCall).toMatchObject([
    'https://appwrite.test/v1/tablesdb/shop/tables/items/rows/i1',
    { method: 'DELETE', redirect: 'manual', credentials: 'omit' },
  ]);
});

it.each([
  ['declared', () => expoReply(200, '', { 'Content-Length': MAX_REPLY_BYTES + 1 })],
  ['undeclared', () => expoReply(200, ' '.repeat(MAX_REPLY_BYTES + 1))],
])('refuses a reply past the limit there, its length %s', async (_how, reply) => {
  expect(await kindFrom(clientOver(async () => reply()).ping())).toBe('tooLarge');
});

it('cancels there, though the fetch never settles', async () => {
  const caller = new AbortController();
  const fetch = jest.fn(() => new Promise(() => caller.abort()));
  expect(await kindFrom(clientOver(fetch).ping({ signal: caller.signal }))).toBe('cancelled');
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
