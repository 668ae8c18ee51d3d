import type { Span } from './scan';

/** All characters past ASCII count as this one. */
const OTHER = 0x80;

/** Each stretch of `shortest` or more characters of the alphabet. Most other text is never read. */
export function findStretches(text: string, alphabet: string, shortest: number): Span[] {
  const belongs = new Uint8Array(OTHER + 1);
  for (let at = 0; at < alphabet.length; at += 1) belongs[codeAt(alphabet, at)] = 1;

  const stretches: Span[] = [];
  for (let start = 0; start + shortest <= text.length;) {
    let gap = start + shortest - 1;
    while (gap >= start && belongs[codeAt(text, gap)]) gap -= 1;
    if (gap < start) {
      gap = start + shortest;
      while (gap < text.length && belongs[codeAt(text, gap)]) gap += 1;
      stretches.push({ start, end: gap });
    }
    start = gap + 1;
  }
  return stretches;
}

function codeAt(text: string, index: number): number {
  return Math.min(text.charCodeAt(index), OTHER);
}
