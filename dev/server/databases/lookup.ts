import { type AppContext, findById, notFound } from '../protocol';
import { capitalised, type Dialect, dialectOf, type Nouns } from './dialect';
import { mayRead } from './search';
import { findRow, type Row, type StoredDatabase, type Table } from './store';
import { checkId } from './writes';

export function routeDatabase(c: AppContext): StoredDatabase {
  return findById(c.var.project.databases, c.req.param('databaseId'), 'Database');
}

export function routeTable(c: AppContext, nouns: Nouns): { dialect: Dialect; table: Table } {
  const { tables } = routeDatabase(c);
  const table = findById(tables, c.req.param('collectionId'), capitalised(nouns.collection));
  return { dialect: dialectOf(c, nouns), table };
}

export function routeRow(
  c: AppContext,
  nouns: Nouns,
): { dialect: Dialect; table: Table; row: Row } {
  const { dialect, table } = routeTable(c, nouns);
  const id = c.req.param('documentId') ?? '';
  checkId(dialect, id);
  const row = findRow(table, id);
  if (!row || !mayRead(c, row)) throw notFound(capitalised(nouns.document));
  return { dialect, table, row };
}
