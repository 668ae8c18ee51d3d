import { byCharacter } from './characters';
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

/** `last` has the characters in which the lead can end. */
export const PLACES: { place: Place; last: string; lead: RegExp }[] = [
  { place: 'line', last: '\r\n \t<>+*[', lead: behind(/^[ \t<>+*]{0,200}(?:- |export |\[)?/) },
  { place: 'query', last: '?&#;Ff6', lead: behind(/[?&#]|&amp;|%3F|%26|\\u0026/i) },
  { place: 'list', last: '{[(,; :@"\'`rn', lead: behind(/[{[(,;] ?[:@]?|["'`]|\\[rn]/) },
];

const placesAfter = byCharacter(PLACES, ({ last }) => last);

export function placeAt(text: string, index: number): Place {
  const places = placesAfter(text.charCodeAt(index - 1));
  return places.find(({ lead }) => matchesAt(lead, text, index))?.place ?? 'prose';
}
