/** Small enough to stay in the processor's cache, and for most blocks of a log to be plain ASCII. */
export const BLOCK_LENGTH = 1024;

const MOST_BYTES_AN_INDEX = 3;
const CONTINUATION = 0b10;
const FIRST_OF_FOUR = 0xf0;

const encoder = new TextEncoder();
const bytes = new Uint8Array(BLOCK_LENGTH * MOST_BYTES_AN_INDEX);

/**
 * The loaded text, four characters to a number with the first in the lowest byte. Numbers are read
 * several times faster than a string's characters. What is not ASCII stands as some byte above it.
 */
export const BLOCK = new Int32Array(bytes.buffer);

export function loadBlock(text: string): void {
  const { written } = encoder.encodeInto(text, bytes);
  if (written === text.length) return;
  for (let from = 0, to = 0; from < written; from += 1) {
    const byte = bytes[from] ?? 0;
    if (byte >> 6 === CONTINUATION) continue;
    bytes[to++] = byte;
    if (byte < FIRST_OF_FOUR) continue;
    // Such a character, an emoji for one, takes two indexes of the string.
    bytes[to++] = byte;
    from += 3;
  }
}

/** So that no secret stays in memory. */
export function wipeBlock(): void {
  bytes.fill(0);
}
