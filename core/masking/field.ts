import type { NameKind } from './names';
import { behind, matchesAt } from './scan';

/**
 * Where a name stands, which says where its value ends if no quote does.
 * - line: it starts a line, as in a header block, an env dump or YAML.
 * - query: in a query string or a form body.
 * - list: in a printed map, a record or a string of its own.
 * - prose: after other words.
 */
type Place = 'line' | 'query' | 'list' | 'prose';

/** A name that may have a secret after it. */
export interface Field {
  name: string;
  kind: NameKind;
  /** Where the name starts. */
  start: number;
  place: Place;
  /** What stands between the name and its value. */
  link: string;
}

const PLACES: { place: Place; lead: RegExp }[] = [
  { place: 'line', lead: behind(/^[ \t<>+*]{0,200}(?:- |export |\[)?/) },
  { place: 'query', lead: behind(/[?&#]|&amp;|%3F|%26|\\u0026/i) },
  { place: 'list', lead: behind(/[{[(,;] ?[:@]?|["'`]|\\[rn]/) },
];

export function placeAt(text: string, index: number): Place {
  return PLACES.find(({ lead }) => matchesAt(lead, text, index))?.place ?? 'prose';
}
