import { type Page, type Schema, TOTAL_CAP } from '@midwatch/core';
import { z } from 'zod/v3';
import type { PageOptions } from '../ServerClient';
import { type Answer, bodyOf } from './answers';
import type { Api } from './api';
import { type ApiRequest, limitTo, type Query, skip } from './requests';

const PAGE_SIZE = 25;

/** Rows read again by an offset, so that a few deletions between two pages skip nothing. */
const OVERLAP = 5;

export interface List<Item> {
  total: number;
  items: Item[];
}

interface ListRequest extends ApiRequest {
  /** For an order in which a cursor would lose its place. */
  byOffset?: boolean;
}

/** Where the previous reply ended, and what it held. */
interface Bookmark {
  offset: number;
  ids: string[];
}

/** Appwrite names a list's items after their kind: `{ total, users: [...] }`. */
export function listOf<Item>(name: string, item: Schema<Item>): Schema<List<Item>> {
  return z
    .object({ total: z.number(), [name]: z.array(item) })
    .transform((list) => ({ total: list.total as number, items: list[name] as Item[] }));
}

export async function readPage<Item extends { id: string }>(
  api: Api,
  request: ListRequest,
  schema: Schema<List<Item>>,
  { after, limit = PAGE_SIZE, ...options }: PageOptions = {},
): Promise<Page<Item> & { bytes: number }> {
  const { offset, ids }: Bookmark = after ? JSON.parse(after) : { offset: 0, ids: [] };
  const lastId = ids.at(-1);

  const ask = (...window: Query[]): Promise<Answer> =>
    api.ask({ ...request, queries: [...(request.queries ?? []), ...window] }, options);

  function toPage(answer: Answer, overlap: number): Page<Item> & { bytes: number } {
    const { total, items } = bodyOf(answer, schema);
    const allOnFirstPage = !after && items.length === total && total < TOTAL_CAP;
    const bookmark: Bookmark = {
      offset: offset - overlap + items.length,
      ids: items.map((item) => item.id),
    };
    const seen = new Set(ids);
    return {
      items: items.filter((item) => !seen.has(item.id)),
      total,
      next: allOnFirstPage || items.length < limit + overlap ? null : JSON.stringify(bookmark),
      bytes: answer.text.length,
    };
  }

  if (lastId === undefined) return toPage(await ask(limitTo(limit)), 0);
  if (!request.byOffset) {
    const answer = await ask(limitTo(limit), { method: 'cursorAfter', values: [lastId] });
    const cursorWasDeleted = answer.errorType === 'general_cursor_not_found';
    if (!cursorWasDeleted) return toPage(answer, 0);
  }
  const overlap = Math.min(OVERLAP, ids.length);
  return toPage(await ask(limitTo(limit + overlap), skip(offset - overlap)), overlap);
}
