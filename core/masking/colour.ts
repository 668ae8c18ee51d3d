import { atEach, lookBack, skip, type Span } from './scan';
import { joinOverlaps, replaceSpans } from './spans';

const TERMINAL_CODE = /\x1b(?:\[[0-?]{0,64}[@-~]|\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)|\(B)?/y;
/** At the bracket of a colour code that a logger has spelled out inside a string. */
const SPELLED_ESCAPE = /(?=\[[\d;]{0,64}m)(?<=(\\{1,8}(?:u001[bB]|x1[bB]|033|e)))/y;

export function withoutColour(text: string): string {
  const codes = atEach(text, '\x1b', (start) => ({ start, end: skip(TERMINAL_CODE, text, start) }));
  const spelled = text.includes('\\') ? atEach(text, '[', (at) => readSpelledCode(text, at)) : [];
  return replaceSpans(text, joinOverlaps([codes, spelled]), '');
}

function readSpelledCode(text: string, bracket: number): Span | null {
  const { length } = lookBack(SPELLED_ESCAPE, text, bracket);
  return length > 0 ? { start: bracket - length, end: text.indexOf('m', bracket) + 1 } : null;
}
