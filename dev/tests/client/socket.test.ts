import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { DEADLINE_MS, MAX_REPLY_BYTES } from '@midwatch/client';
import { clientOver, kindFrom } from './clients';

const PASS = '{"status":"pass"}';
const servers = [];

async function serve(handle = (_request, _response) => {}) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const endpoint = `http://127.0.0.1:${server.address().port}/v1`;
  return { server, endpoint, client: clientOver(fetch, { endpoint }) };
}

afterEach(() => {
  jest.useRealTimers();
  servers.splice(0).forEach((server) => server.close().closeAllConnections());
});

it.each([
  ['never starts', () => {}],
  ['stalls halfway', (_request, response) => response.write('{"status":')],
])('times out and hangs up on a reply that %s', async (_how, handle) => {
  const { server, endpoint } = await serve(handle);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const watched = jest.fn(fetch);
  const kind = kindFrom(clientOver(watched, { endpoint }).health('db'));
  const [, response] = await once(server, 'request');
  if (response.headersSent) await watched.mock.results[0].value;

  jest.advanceTimersByTime(DEADLINE_MS);
  await once(response, 'close');
  expect(await kind).toBe('timeout');
});

it('hangs up when its caller aborts', async () => {
  const { server, client } = await serve();
  const caller = new AbortController();
  const kind = kindFrom(client.health('db', { signal: caller.signal }));
  const [, response] = await once(server, 'request');
  caller.abort();
  await once(response, 'close');
  expect(await kind).toBe('cancelled');
});

it.each([301, 302, 307, 308])('follows no %d, so the key reaches no other host', async (status) => {
  const visit = jest.fn((_request, response) => response.end(PASS));
  const login = await serve(visit);
  const { client } = await serve((_request, response) =>
    response.writeHead(status, { location: login.endpoint }).end(),
  );
  expect(await kindFrom(client.health('db'))).toBe('redirect');
  expect(visit).not.toHaveBeenCalled();
});

it('asks for no cookies to be kept or sent', async () => {
  const { endpoint } = await serve((_request, response) => response.end(PASS));
  const watched = jest.fn(fetch);
  await clientOver(watched, { endpoint }).health('db');
  expect(watched.mock.calls[0][1].credentials).toBe('omit');
});

it('takes a reply that is cut short for no reply, though what came is valid', async () => {
  const { client } = await serve((_request, response) =>
    response.writeHead(200, { 'content-length': 500 }).write(PASS, () => response.destroy()),
  );
  expect(await kindFrom(client.health('db'))).toBe('unreachable');
});

it('tells a failed handshake from a dropped connection', async () => {
  const { endpoint, client } = await serve((request) => request.socket.destroy());
  const overTls = clientOver(fetch, { endpoint: endpoint.replace('http', 'https') });
  expect(await kindFrom(overTls.ping())).toBe('tls');
  expect(await kindFrom(client.ping())).toBe('unreachable');
});

function* endless() {
  const megabyte = Buffer.alloc(2 ** 20, ' ');
  for (;;) yield megabyte;
}

it.each([
  [
    'declares',
    (response) => response.writeHead(200, { 'content-length': MAX_REPLY_BYTES + 1 }).write(' '),
  ],
  ['keeps sending', (response) => Readable.from(endless()).pipe(response)],
])('refuses a reply that %s too much, and stops its download', async (_how, reply) => {
  const { server, client } = await serve((_request, response) => reply(response));
  const kind = kindFrom(client.listUsers());
  const [, response] = await once(server, 'request');
  await once(response, 'close');
  expect(await kind).toBe('tooLarge');
});

it('keeps at most four background requests open to a host', async () => {
  const held = [];
  const { server, client } = await serve((request, response) => {
    if (request.url.endsWith('/db')) held.push(response);
    else response.end(PASS);
  });
  const background = Array.from({ length: 8 }, () => client.health('db', { lane: 'services' }));
  for (let wave = 0; wave < 2; wave += 1) {
    while (held.length < 4) await once(server, 'request');
    await client.health('cache');
    expect(held).toHaveLength(4);
    held.splice(0).forEach((response) => response.end(PASS));
  }
  expect(await Promise.all(background)).toMatchObject(Array(8).fill({ status: 'pass' }));
});
