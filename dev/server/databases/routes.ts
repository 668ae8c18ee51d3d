import { Hono } from 'hono';
import {
  allow,
  type AppContext,
  type AppEnv,
  atLeast,
  listReply,
  pageOf,
  readQueries,
  reply,
  routeNotFound,
} from '../protocol';
import { capitalised, dialectOf, type Nouns } from './dialect';
import { documentRoutes } from './documentRoutes';
import { routeDatabase, routeTable } from './lookup';
import type { Databases } from './store';
import { collectionResource, databaseResource, wireAttributes } from './wireSchema';

/** On the 1.9 releases, /databases leaves out the databases that were made through /tablesdb. */
function listedDatabases(c: AppContext, nouns: Nouns): Databases {
  const { version } = c.env;
  const legacyOnly =
    nouns.document === 'document' && atLeast(version, '1.9.0') && version !== 'main';
  return c.var.project.databases.filter(({ seed }) => !legacyOnly || seed.type !== 'tablesdb');
}

function routesSpeaking(nouns: Nouns): Hono<AppEnv> {
  const databaseReader = allow('databases.read');
  const schemaReader = allow(...new Set([`${nouns.collection}s.read`, 'collections.read']));
  const collections = `/:databaseId/${nouns.collection}s`;

  return new Hono<AppEnv>()
    .get('/', databaseReader, (c) =>
      listReply(c, databaseResource(dialectOf(c, nouns)), listedDatabases(c, nouns)),
    )
    .get('/:databaseId', databaseReader, (c) =>
      reply(c, databaseResource(dialectOf(c, nouns)).toWire(routeDatabase(c), c)),
    )
    .get(collections, schemaReader, (c) =>
      listReply(c, collectionResource(dialectOf(c, nouns)), routeDatabase(c).tables),
    )
    .get(`${collections}/:collectionId`, schemaReader, (c) => {
      const { dialect, table } = routeTable(c, nouns);
      return reply(c, collectionResource(dialect).toWire(table, c));
    })
    .get(`${collections}/:collectionId/${nouns.attribute}s`, schemaReader, (c) => {
      const { dialect, table } = routeTable(c, nouns);
      const { total, rows } = pageOf(
        c,
        {
          noun: capitalised(nouns.attribute),
          rows: wireAttributes(dialect, table),
          cell: (attribute, name) => attribute[name === '$id' ? 'key' : name] ?? null,
        },
        readQueries(c),
      );
      return reply(c, { total, [`${nouns.attribute}s`]: rows });
    })
    .route(`${collections}/:collectionId/${nouns.document}s`, documentRoutes(nouns));
}

/** /databases and /tablesdb. Mount it under /v1. */
export const databaseRoutes = new Hono<AppEnv>()
  .route(
    '/databases',
    routesSpeaking({ collection: 'collection', attribute: 'attribute', document: 'document' }),
  )
  .use('/tablesdb/*', async (c, next) =>
    atLeast(c.env.version, '1.8.0') ? next() : routeNotFound(c),
  )
  .route(
    '/tablesdb',
    routesSpeaking({ collection: 'table', attribute: 'column', document: 'row' }),
  );
