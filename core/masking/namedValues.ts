import { alphabetLike, runEnd, runStart } from './characters';
import { placeAt } from './field';
import { formsAt } from './forms';
import { kindOfName, NAME_STEMS, type NameKind } from './names';
import { lookBack, matchesAt, skip, type Span } from './scan';
import type { Finding, Rule } from './scanner';
import { tailOf } from './tail';

const LONGEST_NAME = 80;
const NAME_CHARACTERS = alphabetLike(/[\w.-]/);
/** The letters of `\n` or `%3F` before a name are no part of it. */
const ESCAPE = /\\(?:[nrt]|u00[\da-f]{2})|%[\da-f]{2}/iy;
/** Names that are written as two words. */
const FIRST_WORD = /(?<=\b((?:api|access|secret|private|unexpected|cache) ))/iy;

/** The value that stands after a name such as `password` or `x-api-key`. */
export const NAMED_VALUE: Rule = { cues: NAME_STEMS, read: readNamedValue };

function readNamedValue(text: string, stem: number): Finding {
  const end = runEnd(NAME_CHARACTERS, text, stem);
  const start = Math.max(nameStart(text, stem), end - LONGEST_NAME);
  const name = text.slice(start, end);
  const kind = kindOfName(name);
  const value = kind && readValueAfter(text, { start, end }, name, kind);
  if (!value) return { start: end, end };
  // A link may pass over other fields: Cookie(token=…, value=…)
  const link = { start: end, end: value.start };
  return { start: value.start, end: value.end, retryIn: [link, tailOf(text, value)] };
}

function nameStart(text: string, stem: number): number {
  const start = runStart(NAME_CHARACTERS, text, stem, Math.max(0, stem - LONGEST_NAME));
  const before = text.charAt(start - 1);
  if (before === ' ') return start - lookBack(FIRST_WORD, text, start).length;
  if (before !== '\\' && before !== '%') return start;
  return Math.max(start, Math.min(stem, skip(ESCAPE, text, start - 1)));
}

function readValueAfter(text: string, at: Span, name: string, kind: NameKind): Span | null {
  for (const form of formsAt(text, at.end)) {
    const index = skip(form.link, text, at.end);
    if (index === at.end || form.name?.test(name) === false) continue;
    if (form.lead && !matchesAt(form.lead, text, at.start)) continue;
    const link = text.slice(at.end, index);
    return form.read(text, index, {
      name,
      kind,
      link,
      start: at.start,
      place: placeAt(text, at.start),
    });
  }
  return null;
}
