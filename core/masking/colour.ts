import { skip } from './scan';

const TERMINAL_CODE = /\x1b(?:\[[0-?]{0,64}[@-~]|\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)|\(B)?/y;
/** A colour code that a logger has spelled out inside a string. */
const ESCAPED_CODE = /\\{1,8}(?:u001[bB]|x1[bB]|033|e)\[[\d;]{0,64}m/y;

export function withoutColour(text: string): string {
  return withoutCodes(withoutCodes(text, '\x1b', TERMINAL_CODE), '\\', ESCAPED_CODE);
}

/** The engine finds one character many times faster than it finds a pattern. */
function withoutCodes(text: string, opener: string, code: RegExp): string {
  const kept: string[] = [];
  let from = 0;
  for (let at = text.indexOf(opener); at >= 0; at = text.indexOf(opener, Math.max(from, at + 1))) {
    const end = skip(code, text, at);
    if (end === at) continue;
    kept.push(text.slice(from, at));
    from = end;
  }
  kept.push(text.slice(from));
  return kept.join('');
}
