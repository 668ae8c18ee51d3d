import { type Enclosed, matchesAt, skip, type Span } from './scan';

/** A value's first word, or its Bearer token, is no name unless it is a flag or has a value. */
const OPENING_WORD = /(?!--)(?:bearer )?[\w.-]+(?![\w.-]| ?[:=]|\] =>|\\?["']: ?\\?["'])/iy;
const ANOTHER_VALUE = / =>|: ?\\?["']/y;
/** Room for a name, its link and the first word of its value. */
const LONGEST_TAIL = 200;

/** The end of a value, if it may have run over the next name: `token: a;password: b`. */
export function tailOf(text: string, value: Span | Enclosed): Span {
  const { start, end } = value;
  const isClosed = 'after' in value && value.after > end;
  if (isClosed && !matchesAt(ANOTHER_VALUE, text, value.after)) return { start: end, end };
  const afterWord = skip(OPENING_WORD, text, start);
  return { start: Math.max(afterWord > end ? start : afterWord, end - LONGEST_TAIL), end };
}
