import { parseJson, type JsonValue } from '@midwatch/core';
import { z } from 'zod/v3';

import type { AppContext } from './context';
import { ApiError, invalidParam, invalidQuery } from './errors';
import { isFilter } from './filters';

const querySchema = z.object({
  method: z.string(),
  attribute: z.string().default(''),
  values: z.array(z.custom<JsonValue>()).default([]),
});
export type Query = z.infer<typeof querySchema>;

const MOST_QUERIES = 100;
const LONGEST_QUERY = 4096;
const OTHER_METHODS = /^(orderAsc|orderDesc|limit|offset|cursorAfter|cursorBefore|select)$/;
const TAKES_NO_VALUE = /^is(Not)?Null$/;
const TAKES_MANY_VALUES = /^(equal|contains)$/;

function parseQuery(text: string): Query {
  try {
    return querySchema.parse(parseJson(text));
  } catch {
    throw invalidQuery('Syntax error');
  }
}

function checkQuery({ method, values }: Query): void {
  if (method === 'limit' && !(Number(values[0]) >= 1)) {
    throw invalidQuery('Invalid limit: Value must be a valid range from 1');
  }
  if (OTHER_METHODS.test(method) || TAKES_NO_VALUE.test(method)) return;
  if (!isFilter(method)) {
    throw new ApiError(400, 'general_query_invalid', `Invalid query method: ${method}`);
  }
  const name = method.replace(/^./, (initial) => initial.toUpperCase());
  if (TAKES_MANY_VALUES.test(method)) {
    if (values.length === 0) throw invalidQuery(`${name} queries require at least one value.`);
  } else if (values.length !== 1) {
    throw invalidQuery(`${name} queries require exactly one value.`);
  }
}

/** The request's `queries[]`, checked for form. Attributes and value types are the route's job. */
export function readQueries(c: AppContext): Query[] {
  const texts = Object.entries(c.req.queries())
    .filter(([name]) => /^queries\[\d*\]$/.test(name))
    .flatMap(([, values]) => values);
  if (texts.length > MOST_QUERIES || texts.some((text) => text.length > LONGEST_QUERY)) {
    throw invalidParam('queries', `At most ${MOST_QUERIES} items of ${LONGEST_QUERY} chars`);
  }
  const queries = texts.map(parseQuery);
  queries.forEach(checkQuery);
  return queries;
}
