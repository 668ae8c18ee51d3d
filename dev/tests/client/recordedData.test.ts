import { parseJson } from '@midwatch/core';
import { RECORDED_VERSIONS } from '../../fixtures/recordings';
import { ALWAYS, kindFrom, replaying } from './clients';

const at = (collectionId, documentId?) => ({ databaseId: 'shop', collectionId, documentId });

describe.each(RECORDED_VERSIONS)('the data replies of %s', (version) => {
  const given = (name) => replaying(version, name).client;
  const hasTables = !['1.5.11', '1.7.4'].includes(version);
  const inDialect = (name) => (hasTables ? `tablesdb/${name}` : name);

  /** Makes the call, and checks that it went to the route that the recorded request did. */
  async function repeat(name, call) {
    const { client, sent, recorded } = replaying(version, name);
    const result = await call(client);
    const { method, path } = recorded.request;
    expect(sent).toMatchObject([{ method, pathname: path.split('?')[0] }]);
    return { result, sent: sent[0], recorded: recorded.request };
  }

  it('lists every database, those made as tables too', async () => {
    const name = hasTables ? 'tablesdb/list with both kinds' : 'databases/list';
    const { result } = await repeat(name, (client) => client.listDatabases());
    expect(result.items.map(({ id }) => id)).toEqual([
      'shop',
      'empty',
      ...(hasTables ? ['modern'] : []),
    ]);
    expect(result.next).toBeNull();
  });

  it('reads each kind of field', async () => {
    const { recorded } = replaying(version, 'collections/list');
    const ids = JSON.parse(recorded.response.body).collections.map(({ $id }) => $id);
    const { items } = await replaying(version, 'collections/list', '1.7.4').client.listCollections(
      'shop',
    );
    const field = (id, key) => items[ids.indexOf(id)].fields.find((each) => each.key === key);

    expect(field('items', 'title')).toMatchObject({
      type: 'string',
      required: true,
      available: true,
    });
    expect(field('items', 'price')).toMatchObject({ type: 'float', array: false });
    expect(field('items', 'scores')).toMatchObject({ type: 'integer', array: true });
    expect(field('kinds', 'state')).toMatchObject({
      elements: ['new', 'paid'],
      defaultValue: 'new',
    });
    expect(field('kinds', 'secret').encrypted).toBe(version !== '1.5.11');
    expect(field('authors', 'books').relation).toMatchObject({
      collectionId: 'books',
      toMany: true,
    });
    expect(field('books', 'author').relation).toMatchObject({ side: 'child', toMany: false });
  });

  if (hasTables) {
    it('reads the newer column types', async () => {
      const { result } = await repeat('tablesdb/tables', (client) =>
        client.listCollections('modern'),
      );
      const types = Object.fromEntries(result.items[0].fields.map(({ key, type }) => [key, type]));
      expect(types).toMatchObject({ a_string: 'string', a_point: 'other' });
      if (version !== '1.8.1')
        expect(types).toMatchObject({ a_longtext: 'string', a_bigint: 'integer' });
    });
  }

  it('gives relations as IDs, and no system field among the data', async () => {
    const name = hasTables ? 'tablesdb/row relationship select' : 'relations/get parent';
    const { result, sent, recorded } = await repeat(name, (client) =>
      client.getDocument(at('authors', 'a1'), { relations: ['books'] }),
    );
    expect(sent.queries).toEqual(recorded.query?.['queries[]'] ?? []);
    expect({ ...result.data, books: result.data.books.sort() }).toEqual({
      name: 'A1',
      books: ['b1', 'b2'],
    });
    const child = await given('relations/get child').getDocument(at('books', 'b1'));
    expect(child.data).toEqual({ name: 'B1', author: 'a1' });
  });

  it('keeps every digit of a 64-bit integer, both ways', async () => {
    const { client, sent } = replaying(version, 'int64/create max');
    const { data } = await client.getDocument(at('kinds', 'max'));
    expect(data.big).toBe(9223372036854775807n);
    await client.updateDocument(at('kinds', 'max'), { big: data.big }, ALWAYS);
    expect(sent[1].body).toBe('{"data":{"big":9223372036854775807}}');
  });

  it('writes as the recorded requests did', async () => {
    const path = at('items', 'u1');
    const name = inDialect('undo/recreate with permissions and dates');
    const { data: whole, ...rest } = parseJson(replaying(version, name).recorded.request.body);
    const { $createdAt, $updatedAt, ...data } = whole;
    const content = { data, permissions: rest.permissions, createdAt: $createdAt };
    const created = await repeat(name, (client) => client.createDocument(path, content, ALWAYS));
    expect(parseJson(created.sent.body)).toEqual({
      ...rest,
      data: hasTables ? { ...data, $createdAt } : data,
    });
    expect(created.result).toMatchObject({ id: 'u1', data, permissions: rest.permissions });

    const guarded = { ...ALWAYS, ifUnchangedSince: $updatedAt };
    const updated = await repeat(inDialect('patch/one attribute'), (client) =>
      client.updateDocument(path, { qty: 2 }, guarded),
    );
    const deleted = await repeat(inDialect('delete/ok'), (client) =>
      client.deleteDocument(path, guarded),
    );
    expect(updated.sent.headers['X-Appwrite-Timestamp']).toBe($updatedAt);
    expect(deleted.sent.headers['X-Appwrite-Timestamp']).toBe($updatedAt);
  });

  it.each([
    [inDialect('patch/missing document'), 'notFound'],
    [inDialect('create/duplicate id'), 'alreadyExists'],
    [inDialect('patch/unknown attribute'), 'refused'],
    ['relations/restrict: delete parent', 'deleteRestricted'],
    ['scope/without documents.write', 'scopeMissing'],
    ...(version === '1.7.4' ? [] : [[inDialect('timestamp/stale'), 'conflict']]),
  ])('takes "%s" for %s', async (name, kind) => {
    expect(await kindFrom(given(name).updateDocument(at('items', 'u1'), {}, ALWAYS))).toBe(kind);
  });

  it('lists buckets and files', async () => {
    const buckets = await repeat('buckets/list', (client) => client.listBuckets());
    expect(buckets.result.items).toEqual([
      { id: 'uploads', name: 'Uploads', enabled: true },
      { id: 'archive', name: 'Archive', enabled: false },
    ]);
    const files = await repeat('files/list', (client) => client.listFiles('uploads'));
    expect(files.result.items[0]).toEqual({
      id: 'f1',
      name: 'notes.txt',
      mimeType: 'text/plain',
      sizeBytes: 12,
      createdAt: expect.any(Number),
    });
  });

  it('lets no password hash or function variable through', async () => {
    const users = await repeat('users/list', (client) => client.listUsers());
    expect(users.result.items[0]).toStrictEqual({
      id: 'ada',
      name: 'Ada Lovelace',
      email: 'ada@example.com',
      phone: '',
      blocked: false,
      createdAt: expect.any(Number),
    });
    expect(users.result.items.filter(({ blocked }) => blocked)).toHaveLength(1);
    const functions = await repeat('functions/list', (client) => client.listFunctions());
    expect(functions.result.items[0]).toStrictEqual({
      id: 'receipts',
      name: 'Receipts',
      runtime: 'node-18.0',
      enabled: true,
      logging: true,
      timeoutSec: 15,
    });
  });

  it('reads and counts runs', async () => {
    const filter = { functionId: 'receipts', statuses: ['failed'] };
    const { result, sent, recorded } = await repeat(
      'executions/list failed newest limit 1',
      (client) => client.listExecutions(filter, { limit: 1 }),
    );
    expect([...new Set(sent.queries)]).toEqual(recorded.query['queries[]']);
    expect(result).toMatchObject({
      items: [{ functionId: 'receipts', status: 'failed' }],
      next: expect.any(String),
    });
    expect(await given('executions/list failed').countExecutions(filter)).toBe(result.total);
    expect(await given('executions/get failed').getExecution('receipts', 'run')).toMatchObject({
      httpCode: 500,
      durationSec: 0.1234,
      requestPath: '/case-throw',
      errors: expect.stringContaining('TypeError'),
    });
    expect(await given('executions/get waiting').getExecution('states', 'run')).toMatchObject({
      httpCode: null,
      scheduledAt: null,
    });
  });
});
