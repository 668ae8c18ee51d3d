/** UTF-8 spends at most this much on one index of a string. */
export const MOST_BYTES_AN_INDEX = 3;

const CONTINUATION = 0b10;
const FIRST_OF_FOUR = 0xf0;

const encoder = new TextEncoder();

/**
 * Writes one byte for each index of `text`: its ASCII code, or else a byte above ASCII. Bytes are
 * read several times faster than a string's characters.
 */
export function writeBytes(text: string, bytes: Uint8Array): void {
  const { written } = encoder.encodeInto(text, bytes);
  if (written === text.length) return;
  for (let from = 0, to = 0; from < written; from += 1) {
    const byte = bytes[from] ?? 0;
    if (byte >> 6 === CONTINUATION) continue;
    bytes[to++] = byte;
    if (byte < FIRST_OF_FOUR) continue;
    // Such a character, an emoji for one, takes two indexes.
    bytes[to++] = byte;
    from += 3;
  }
}
