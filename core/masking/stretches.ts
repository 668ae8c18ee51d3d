import { type Alphabet, runEnd, runStart } from './characters';
import type { Span } from './scan';

/** Each stretch of `shortest` or more characters of the alphabet. Most other text is never read. */
export function findStretches(text: string, alphabet: Alphabet, shortest: number): Span[] {
  const stretches: Span[] = [];
  for (let start = 0; start + shortest <= text.length;) {
    let gap = runStart(alphabet, text, start + shortest, start) - 1;
    if (gap < start) {
      gap = runEnd(alphabet, text, start + shortest);
      stretches.push({ start, end: gap });
    }
    start = gap + 1;
  }
  return stretches;
}
