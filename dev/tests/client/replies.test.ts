import { inspect } from 'node:util';
import { MASK, MAX_JSON_DEPTH } from '@midwatch/core';
import { createDatabases, makeBucket, scopesWithout, TEST_KEY } from '../../server';
import { recordedShop } from '../databases/recordedShop';
import { ALWAYS, answered, clientOver, failureFrom, kindFrom, onStandIn } from './clients';

const DOCUMENT = { databaseId: 'shop', collectionId: 'items', documentId: 'i1' };
const pass = { status: 'pass', ping: 4 };
const LOGIN_PAGE = '\n<!doctype html><title>Sign in</title>';

describe('a health reply', () => {
  it.each([
    [pass, 'pass'],
    [{ total: 2, statuses: [pass, pass] }, 'pass'],
    [{ status: 'fail' }, 'fail'],
    [{ total: 2, statuses: [pass, { status: 'fail' }] }, 'fail'],
    [{ total: 2, statuses: [{ status: 'OK' }, { status: 'fail' }] }, 'fail'],
  ])('of %j is a %s', async (body, status) => {
    expect(await answered(200, body).health('db')).toMatchObject({ status });
  });

  it.each([
    { status: 'OK' },
    { total: 0, statuses: [] },
    { total: 2, statuses: [pass, { status: 'OK' }] },
    { total: 2, statuses: [pass, null] },
    '',
    'null',
    '{"status":"pass"',
  ])('of %j never passes', async (body) => {
    expect(await kindFrom(answered(200, body).health('db'))).toBe('unreadable');
  });

  it('measures the server’s clock by its Date header, where there is one', async () => {
    const date = new Date(Date.now() - 90_000).toUTCString();
    const { behindPhoneSec } = await answered(200, pass, { date }).health('db');
    expect(behindPhoneSec).toBeGreaterThanOrEqual(90);
    expect((await answered(200, pass).health('db')).behindPhoneSec).toBeNull();
  });

  it.each(['Saturday, 09-Jan-27 03:00:00 GMT', 'Sat Jan  9 03:00:00 2027', '0'])(
    'reads no clock from the Date header %j',
    async (date) => {
      expect((await answered(200, pass, { date }).health('db')).behindPhoneSec).toBeNull();
    },
  );
});

describe('something else answering', () => {
  it.each([
    [200, LOGIN_PAGE, 'webPage'],
    [403, LOGIN_PAGE, 'webPage'],
    [302, '', 'redirect'],
    [403, 'Forbidden', 'forbidden'],
    [404, '404 page not found', 'routeMissing'],
    [502, LOGIN_PAGE, 'serverError'],
    [401, { type: 'general_access_forbidden', message: 'Not in this region' }, 'wrongHost'],
    [200, '['.repeat(MAX_JSON_DEPTH + 1), 'tooLarge'],
  ])('with %d %j is %s', async (status, body, kind) => {
    expect(await kindFrom(answered(status, body).health('db'))).toBe(kind);
    expect(await kindFrom(answered(status, body).proveKey())).toBe(kind);
  });

  it.each([
    [500, '{"message":"Server Error"}', 'serverError'],
    [200, LOGIN_PAGE, 'webPage'],
    [200, '{"total":0}', 'unreadable'],
    [404, '404 page not found', 'routeMissing'],
  ])('with %d %j is neither an empty list nor a finished delete', async (status, body, kind) => {
    const { client } = onStandIn({
      fault: ({ path }) => (path.includes('/rows') ? { status, body } : null),
    });
    expect(await kindFrom(client.listDocuments(DOCUMENT))).toBe(kind);
    expect(await kindFrom(client.deleteDocument(DOCUMENT, ALWAYS))).toBe(kind);
  });
});

it('reads a reply whose characters are split between chunks', async () => {
  const bytes = Buffer.from('{"total":1,"buckets":[{"$id":"b1","name":"写真 😀"}]}');
  const body = ReadableStream.from([...bytes].map((byte) => Uint8Array.of(byte)));
  const { items } = await clientOver(async () => new Response(body)).listBuckets();
  expect(items).toMatchObject([{ name: '写真 😀' }]);
});

it('cancels at once, even over a fetch that ignores its signal', async () => {
  const caller = new AbortController();
  const client = clientOver(() => new Promise(() => caller.abort()));
  expect(await kindFrom(client.ping({ signal: caller.signal }))).toBe('cancelled');
});

describe('a failed connection', () => {
  const nodeError = (code, message) =>
    new TypeError('fetch failed', { cause: Object.assign(new Error(message), { code }) });
  const phoneError = (message) => new Error(`fetch failed: ${message}`);

  it.each([
    ['tls', nodeError('DEPTH_ZERO_SELF_SIGNED_CERT', 'self-signed certificate')],
    ['tls', nodeError('ERR_TLS_CERT_ALTNAME_INVALID', 'Hostname/IP does not match')],
    ['tls', phoneError('javax.net.ssl.SSLHandshakeException: Chain validation failed')],
    ['tls', phoneError('javax.net.ssl.SSLPeerUnverifiedException: Hostname not verified')],
    ['tls', phoneError('The certificate for this server is invalid.')],
    ['tls', phoneError('Das Zertifikat für diesen Server ist ungültig.')],
    ['tls', phoneError('このサーバの証明書は無効です。')],
    ['unreachable', nodeError('ENOTFOUND', 'getaddrinfo ENOTFOUND ssl.certificates.test')],
    ['unreachable', nodeError('ECONNRESET', 'Socket disconnected before secure TLS connection')],
    ['unreachable', phoneError('java.net.UnknownHostException: "ssl.certificates.test"')],
    ['unreachable', phoneError('javax.net.ssl.SSLException: Connection reset by peer')],
    ['unreachable', phoneError('Could not connect to the server.')],
    ['unreachable', new TypeError('Failed to fetch')],
  ])('is %s on %s', async (kind, error) => {
    const client = clientOver(() => Promise.reject(error), {
      endpoint: 'https://ssl.certificates.test/v1',
    });
    expect(await failureFrom(client.health('db'))).toEqual({ kind });
  });
});

describe('the key', () => {
  it('goes in a header alone, and not to the version route', async () => {
    const { client, requests } = onStandIn();
    await client.ping();
    await client.health('db');
    expect(inspect(requests[0])).not.toContain(TEST_KEY);
    expect(requests[1].headers).toMatchObject({
      'x-appwrite-key': TEST_KEY,
      'cache-control': 'no-store',
    });
    expect(requests[1].url).not.toContain(TEST_KEY);
  });

  it('is in no error, even where the server or the network repeats it', async () => {
    const key = 'plain0words0only';
    const failing = [
      async () => Response.json({ message: `${'x '.repeat(145)}${key}` }, { status: 403 }),
      () => Promise.reject(new Error(`Bad header ${key}`)),
    ].map((fetch) => clientOver(fetch, { readKey: async () => key }));
    const errors = await Promise.all(
      failing.map((client) => client.listUsers().catch((error) => error)),
    );
    expect(errors[0].failure.message).toContain(MASK);
    expect(inspect(errors, { depth: null, showHidden: true })).not.toContain(key.slice(0, 8));
  });

  it('once revoked gives no empty list on 1.5, which answers it as a guest', async () => {
    const databases = createDatabases([recordedShop({ items: [{ $id: 'i1', title: 'Private' }] })]);
    const project = { keys: {}, databases, buckets: [makeBucket('uploads')] };
    const { client } = onStandIn({ version: '1.5.11', project });
    const reads = [
      client.listDocuments(DOCUMENT),
      client.getDocument(DOCUMENT),
      client.listFiles('uploads'),
    ];
    expect(await Promise.all(reads.map(kindFrom))).toEqual(Array(3).fill('keyRejected'));
  });

  it('is proved by the databases where health is refused, with or without that scope', async () => {
    for (const scopes of [[], scopesWithout()]) {
      const project = { keys: { [TEST_KEY]: { scopes } } };
      const { client } = onStandIn({ version: 'cloud', cloudHealth: 'none', project });
      expect(await client.proveKey()).toHaveProperty('roundTripMs');
    }
  });

  it.each(['1.5.11', '1.9.6'])('has each of its read scopes probed on %s', async (version) => {
    const scopes = scopesWithout('files.read', 'users.read');
    const { client, state } = onStandIn({ version, project: { keys: { [TEST_KEY]: { scopes } } } });
    state.fault = ({ path }) => (path.endsWith('/executions') ? 'reset' : null);
    expect(await client.readScopes()).toEqual({
      health: { state: 'granted' },
      databases: { state: 'granted' },
      functions: { state: 'unknown', failure: { kind: 'unreachable' } },
      storage: { state: 'missing', scopes: ['files.read'] },
      users: { state: 'missing', scopes: ['users.read'] },
    });
  });
});
