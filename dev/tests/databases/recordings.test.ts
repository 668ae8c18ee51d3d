import { parseJson, stringifyJson } from '@midwatch/core';
import { loadRecording, RECORDED_VERSIONS } from '../../fixtures/recordings';
import { createStandIn } from '../../server';
import { createDatabases } from '../../server/databases';
import { recordedShop } from './recordedShop';

const PLAYED =
  /^(seed|databases|collections|attributes|documents|paging|filter|sort|select|int64|patch|undo|create|delete|timestamp|relations|tablesdb)\//;

const NOT_PLAYED = [
  // Schema changes, and what the recorder did between the recorded calls.
  /seed\/(database|relationship)|create database|both kinds|new (column )?types|tablesdb (database|table)|tablesdb\/tables$/,
  /30 attributes|processing|5130 documents|offset 5100|unique\(\)/,
  // Queries that the app never sends, and MariaDB's blindness to accents.
  /filter nested attribute|datetime startsWith|response format|without accent|orderAsc tags/,
];

/** Old servers check and report a little less, and name a selected document's collection. */
const NOT_PLAYED_ON = {
  '1.5.11': /datetime given text|filter\/encrypted|list kinds|collections\/list$|select nested/,
  '1.7.4': /select nested/,
};

const UNCOMPARED = /^(\$createdAt|\$updatedAt|message|bytesMax|bytesUsed)$/;

/** Leaves out times, wording and a collection's own permissions, and of a sequence keeps its type. */
function essence(value) {
  if (Array.isArray(value)) return value.map(essence);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value)
    .sort(([a], [b]) => a.localeCompare(b))
    .filter(([key]) => !UNCOMPARED.test(key))
    .filter(([key]) => !('databaseId' in value && /^(\$permissions|indexes)$/.test(key)))
    .filter(([key, inner]) => !(key === 'encrypt' && !inner) && inner !== 'ready')
    .map(([key, inner]) => [key, key === '$sequence' ? typeof inner : essence(inner)]);
  return Object.fromEntries(entries);
}

const pages = Array.from({ length: 30 }, (_, index) => ({
  $id: `p${String(index + 1).padStart(2, '0')}`,
  n: index + 1,
}));

test.each(RECORDED_VERSIONS)('answers database calls as Appwrite %s did', async (version) => {
  const empty = { id: 'empty', name: 'Empty', enabled: false, collections: [] };
  const databases = createDatabases([recordedShop({ pages }), empty]);
  const standIn = createStandIn({ version, project: { databases } });
  const exchanges = loadRecording(version).filter(
    ({ name, request }) =>
      /^\/v1\/(databases|tablesdb)/.test(request.path) &&
      PLAYED.test(name) &&
      !NOT_PLAYED.some((pattern) => pattern.test(name)) &&
      !NOT_PLAYED_ON[version]?.test(name),
  );
  const [actual, expected] = [{}, {}];
  let clockAhead = 0;

  for (const { name, request, response } of exchanges) {
    const headers = { ...request.headers };
    const guard = Date.parse(headers['X-Appwrite-Timestamp']);
    if (guard && !/stale/.test(name)) {
      headers['X-Appwrite-Timestamp'] = new Date(guard + clockAhead).toISOString();
    } else if (guard) headers['X-Appwrite-Timestamp'] = new Date(0).toISOString();
    const answer = await standIn.fetch(`https://shop.test${request.path}`, {
      method: request.method,
      headers: { ...headers, 'X-Appwrite-Project': 'demo', 'X-Appwrite-Key': standIn.key },
      body: request.body,
    });
    const [ours, theirs] = [await answer.text(), response.body].map((text) =>
      parseJson(text || '{}'),
    );
    if (ours.$updatedAt) clockAhead = Date.parse(ours.$updatedAt) - Date.parse(theirs.$updatedAt);
    if (name === 'patch/empty datetime') {
      expect(Date.parse(ours.due)).toBeCloseTo(Date.now(), -5);
      ours.due = theirs.due;
    }
    actual[name] = `${answer.status} ${stringifyJson(essence(ours))}`;
    expected[name] = `${response.status} ${stringifyJson(essence(theirs))}`;
  }

  expect(exchanges.length).toBeGreaterThan(250);
  expect(actual).toEqual(expected);
});
