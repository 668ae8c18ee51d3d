import type { Span } from './scan';

// On a phone's engine, trying a pattern costs as much as looking at tens of characters.

export const ASCII = Array.from({ length: 0x80 }, (_, code) => String.fromCharCode(code));

/** By character code: 1 for those that belong. */
export type Alphabet = Uint8Array;

/** The ASCII characters that a pattern for one character matches. */
export function alphabetLike(character: RegExp): Alphabet {
  return Uint8Array.from(ASCII, (each) => Number(character.test(each)));
}

/** Where the alphabet's characters from `index` on end. */
export function runEnd(alphabet: Alphabet, text: string, index: number): number {
  let end = index;
  while (end < text.length && alphabet[text.charCodeAt(end)]) end += 1;
  return end;
}

/** Where the alphabet's characters before `index` start, but no earlier than `floor`. */
export function runStart(alphabet: Alphabet, text: string, index: number, floor = 0): number {
  let start = index;
  while (start > floor && alphabet[text.charCodeAt(start - 1)]) start -= 1;
  return start;
}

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

/** Gives a function that picks the rows which name a character. For one past ASCII, all of them. */
export function byCharacter<Row>(
  rows: readonly Row[],
  charactersOf: (row: Row) => string,
): (code: number) => readonly Row[] {
  const picked = ASCII.map((each) => rows.filter((row) => charactersOf(row).includes(each)));
  return (code) => picked[code] ?? rows;
}
