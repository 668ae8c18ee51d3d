import { skip } from './scan';

const TERMINAL_CODE = /\x1b(?:\[[0-?]{0,64}[@-~]|\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)|\(B)?/y;
/** A colour code that a logger has spelled out inside a string. */
const ESCAPED_CODE = /\\{1,8}(?:u001[bB]|x1[bB]|033|e)\[[\d;]{0,64}m/y;
const LONGEST_ESCAPE = 13;

/** Where a code may next start, or -1. The engine finds a character far faster than a pattern. */
type FindOpener = (text: string, from: number) => number;

const findEscape: FindOpener = (text, from) => text.indexOf('\x1b', from);

/** JSON inside JSON is full of backslashes, and few of them have a bracket close behind. */
const findBackslash: FindOpener = (text, from) => {
  const backslash = text.indexOf('\\', from);
  const bracket = backslash < 0 ? -1 : text.indexOf('[', backslash);
  return bracket < 0 ? -1 : text.indexOf('\\', Math.max(backslash, bracket - LONGEST_ESCAPE));
};

export function withoutColour(text: string): string {
  return withoutCodes(withoutCodes(text, findEscape, TERMINAL_CODE), findBackslash, ESCAPED_CODE);
}

function withoutCodes(text: string, findOpener: FindOpener, code: RegExp): string {
  const kept: string[] = [];
  let from = 0;
  for (let at = findOpener(text, 0); at >= 0; at = findOpener(text, Math.max(from, at + 1))) {
    const end = skip(code, text, at);
    if (end === at) continue;
    kept.push(text.slice(from, at));
    from = end;
  }
  kept.push(text.slice(from));
  return kept.join('');
}
