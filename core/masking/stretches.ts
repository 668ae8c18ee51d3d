import { type Alphabet, runEnd } from './characters';
import type { Span } from './scan';

/** Each stretch of `shortest` or more characters of the alphabet. Most other text is never read. */
export function findStretches(text: string, alphabet: Alphabet, shortest: number): Span[] {
  const stretches: Span[] = [];
  for (let start = 0; start + shortest <= text.length;) {
    let gap = start + shortest - 1;
    while (gap >= start && alphabet[text.charCodeAt(gap)]) gap -= 1;
    if (gap < start) {
      gap = runEnd(alphabet, text, start + shortest);
      stretches.push({ start, end: gap });
    }
    start = gap + 1;
  }
  return stretches;
}
