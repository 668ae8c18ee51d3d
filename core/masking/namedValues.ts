import { FORMS } from './forms';
import { kindOfName, NAME_STEM, type NameKind } from './names';
import { matchFrom, skip, type Span } from './scan';

const LONGEST_NAME = 80;
const LONGEST_LEAD = 48;
const NAME_CHARACTER = /[\w.-]/y;
const REST_OF_NAME = /[\w.-]*/y;
/** The letters of `\n` or `%3F` before a name are no part of it. */
const ESCAPE = /\\(?:[nrt]|u00[\da-f]{2})|%[\da-f]{2}/iy;
/** Names that are written as two words. */
const FIRST_WORD = /\b(?:api|access|secret|private|unexpected|cache) $/i;

/** The values that stand after a name such as `password` or `x-api-key`. */
export function findNamedValues(text: string): Span[] {
  const spans: Span[] = [];
  const kinds = new Map<string, NameKind | null>();
  let from = 0;
  for (let stem = matchFrom(NAME_STEM, text, 0); stem; stem = matchFrom(NAME_STEM, text, from)) {
    const end = skip(REST_OF_NAME, text, stem.index);
    const start = Math.max(nameStart(text, stem.index, from), end - LONGEST_NAME);
    const name = text.slice(start, end);
    let kind = kinds.get(name);
    if (kind === undefined) kinds.set(name, (kind = kindOfName(name)));
    const value = kind && valueAfter(text, { start, end }, kind);
    if (value) spans.push(value);
    from = value ? value.end : end;
  }
  return spans;
}

function nameStart(text: string, stem: number, limit: number): number {
  let start = stem;
  while (start > limit && skip(NAME_CHARACTER, text, start - 1) === start) start -= 1;
  if (start === 0) return 0;
  if (text[start - 1] !== ' ')
    return Math.max(start, Math.min(stem, skip(ESCAPE, text, start - 1)));
  return start - (FIRST_WORD.exec(text.slice(Math.max(0, start - 12), start))?.[0].length ?? 0);
}

function valueAfter(text: string, { start, end }: Span, kind: NameKind): Span | null {
  const name = text.slice(start, end);
  const before = text.slice(Math.max(0, start - LONGEST_LEAD), start);
  const lead = before.slice(Math.max(before.lastIndexOf('\n'), before.lastIndexOf('\r')) + 1);
  for (const form of FORMS) {
    const index = skip(form.link, text, end);
    if (index > end && form.lead?.test(lead) !== false && form.name?.test(name) !== false) {
      return form.read(text, index, { name, kind, lead, link: text.slice(end, index) });
    }
  }
  return null;
}
