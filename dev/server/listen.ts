import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { pause, type Fetch } from './wire';

interface Listening {
  /** http://127.0.0.1:PORT/v1 */
  endpoint: string;
  close: () => Promise<void>;
}

interface ListenOptions {
  /** Added to each request but a preflight. */
  delayMs?: number;
  /** The default is any free port. */
  port?: number;
}

/** As Traefik's default, which stands in front of Appwrite. Node's own is 5 s. */
const IDLE_CONNECTION_MS = 180_000;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Any origin passes the preflight, only a local one may read a reply, and Date stays hidden. */
const appwriteCors = cors({
  origin: (origin, c) =>
    c.req.method === 'OPTIONS' || LOOPBACK_ORIGIN.test(origin) ? origin : 'http://localhost',
  allowMethods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  allowHeaders: [
    'Accept',
    'Cache-Control',
    'Content-Type',
    'Expires',
    'Pragma',
    'X-Appwrite-Key',
    'X-Appwrite-Project',
    'X-Appwrite-Response-Format',
    'X-Appwrite-Timestamp',
  ],
  exposeHeaders: ['X-Appwrite-Session', 'X-Fallback-Cookies'],
  credentials: true,
});

/** Serves a stand-in on a loopback socket. That is plain HTTP, so a TLS fault becomes a reset. */
export async function listen(
  standIn: { fetch: Fetch },
  { delayMs = 0, port = 0 }: ListenOptions = {},
): Promise<Listening> {
  const front = new Hono<{ Bindings: HttpBindings }>().use(appwriteCors).all('*', async (c) => {
    const { url, method, headers, signal } = c.req.raw;
    try {
      const body = method === 'GET' ? null : await c.req.text();
      await pause(delayMs);
      return await standIn.fetch(url, { method, headers, signal, body: body || null });
    } catch {
      c.env.outgoing.destroy();
      return RESPONSE_ALREADY_SENT;
    }
  });
  const server = createServer(
    { keepAliveTimeout: IDLE_CONNECTION_MS },
    getRequestListener(front.fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
