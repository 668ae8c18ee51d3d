import { endOf, skip, type Span } from './scan';

const MARKER = /-----(BEGIN|END) [A-Z\d ]{0,24}PRIVATE KEY(?: BLOCK)?-----/g;
const LONGEST_KEY = 16_384;
const LINE_BREAK = /(?:\s|\\{1,8}[rn]){1,40}/y;
const HEADER_LINE = /(?:Proc-Type|DEK-Info|Version|Comment): [^\r\n\\]*/y;
/** A long run of base64, or a short one that is all that its line holds. */
const BODY_LINE = /(?:[A-Za-z\d+=]|\\?\/){20,80}|[A-Za-z\d+/=]{1,19}(?=[\r\n"'\\…]|\.\.\.|$)/y;
const BODY_CHARACTER = /[A-Za-z\d+/=\r\n\\]/;

/** The bodies of PEM private keys, also where the log has lost the start or the end of one. */
export function findPrivateKeys(text: string): Span[] {
  const markers = [...text.matchAll(MARKER)];
  return markers.map((marker, position) => {
    if (marker[1] === 'END') return bodyBefore(text, marker.index);
    const start = skip(LINE_BREAK, text, endOf(marker));
    const next = markers[position + 1];
    const isWhole = next?.[1] === 'END' && next.index - start < LONGEST_KEY;
    return { start, end: isWhole ? beforeLineBreak(text, next.index) : bodyEnd(text, start) };
  });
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
  let start = marker;
  while (BODY_CHARACTER.test(text.charAt(start - 1))) start -= 1;
  // The walk back may have run into the last word of the line above the key.
  if (start > 0) start = skip(/[A-Za-z\d]{0,19}(?=[\r\n])/y, text, start);
  return { start: skip(LINE_BREAK, text, start), end: beforeLineBreak(text, marker) };
}

function beforeLineBreak(text: string, index: number): number {
  const before = text.slice(Math.max(0, index - 40), index);
  return index - (/(?:\s|\\{1,8}[rn])+$/.exec(before)?.[0].length ?? 0);
}
