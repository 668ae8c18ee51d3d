import type { NameKind } from './names';

/**
 * Where a name stands, which says where its value ends if no quote does.
 * - line: it starts a line, as in a header block, an env dump or YAML.
 * - query: in a query string or a form body.
 * - list: in a printed map, a record or a string of its own.
 * - prose: after other words.
 */
export type Place = 'line' | 'query' | 'list' | 'prose';

/** A name that may have a secret after it. */
export interface Field {
  name: string;
  kind: NameKind;
  /** The last few characters of the line before the name. */
  lead: string;
  /** What stands between the name and its value. */
  link: string;
}

const PLACES: [RegExp, Place][] = [
  [/^[\s<>+*]*(?:- |export |\[)?$/, 'line'],
  [/(?:[?&#]|&amp;|%3F|%26|\\u0026)$/i, 'query'],
  [/(?:[{[(,;] ?[:@]?|["'`]|\\[rn])$/, 'list'],
];

export function placeOf({ lead }: Field): Place {
  return PLACES.find(([test]) => test.test(lead))?.[1] ?? 'prose';
}
