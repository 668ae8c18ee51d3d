import { alphabetLike, runStart } from './characters';
import { endOf, lookBack, matchFrom, pattern, skip, type Span } from './scan';
import type { Rule } from './scanner';

const MARKER = /-----(BEGIN|END) [A-Z\d ]{0,24}PRIVATE KEY(?: BLOCK)?-----/y;
const NEXT_MARKER = new RegExp(MARKER, 'g');
const LONGEST_KEY = 16_384;
const LINE_BREAK = /(?:\s|\\{1,8}[rn]){1,40}/y;
const LINE_BREAK_BEFORE = pattern('y')`(?<=(${LINE_BREAK}))`;
const HEADER_LINE = /(?:Proc-Type|DEK-Info|Version|Comment): [^\r\n\\]*/y;
/** A long run of base64, or a short one that is all that its line holds. */
const BODY_LINE = /(?:[A-Za-z\d+=]|\\?\/){20,80}|[A-Za-z\d+/=]{1,19}(?=[\r\n"'\\…]|\.\.\.|$)/y;
const BODY_CHARACTERS = alphabetLike(/[A-Za-z\d+/=\r\n\\]/);

/** The body of a PEM private key, also where the log has lost its start or its end. */
export const PRIVATE_KEY: Rule = { cues: ['-----BEGIN', '-----END'], read: readBody };

function readBody(text: string, index: number): Span | null {
  const marker = matchFrom(MARKER, text, index);
  if (!marker) return null;
  if (marker[1] === 'END') return bodyBefore(text, index);
  const start = skip(LINE_BREAK, text, endOf(marker));
  const next = matchFrom(NEXT_MARKER, text, start);
  const isWhole = next?.[1] === 'END' && next.index - start < LONGEST_KEY;
  return { start, end: isWhole ? beforeLineBreak(text, next.index) : bodyEnd(text, start) };
}

function bodyEnd(text: string, start: number): number {
  let end = start;
  for (;;) {
    const line = skip(LINE_BREAK, text, end);
    const after = Math.max(skip(HEADER_LINE, text, line), skip(BODY_LINE, text, line));
    if (after === line) return end;
    end = after;
  }
}

function bodyBefore(text: string, marker: number): Span {
  let start = runStart(BODY_CHARACTERS, text, marker);
  // The walk back may have run into the last word of the line above the key.
  if (start > 0) start = skip(/[A-Za-z\d]{0,19}(?=[\r\n])/y, text, start);
  return { start: skip(LINE_BREAK, text, start), end: beforeLineBreak(text, marker) };
}

function beforeLineBreak(text: string, index: number): number {
  return index - lookBack(LINE_BREAK_BEFORE, text, index).length;
}
