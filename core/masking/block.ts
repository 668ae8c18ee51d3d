// A piece of the text as UTF-8. Bytes are read several times faster than a string's characters.

/** Small enough to stay in the processor's cache, and for most blocks of a log to be plain ASCII. */
export const BLOCK_LENGTH = 4096;

const MOST_BYTES_AN_INDEX = 3;
const ANY_PAST_ASCII = 0x80808080;
const CONTINUATION = 0b10;
const FIRST_OF_FOUR = 0xf0;

const encoder = new TextEncoder();
const bytes = new Uint8Array(BLOCK_LENGTH * MOST_BYTES_AN_INDEX);

/** Four bytes to a number, with the first in the lowest place. */
export const BLOCK = new Int32Array(bytes.buffer);

interface Loaded {
  bytes: Uint8Array;
  byteCount: number;
  /** The index in the piece of the character at a place in the bytes. Places must not fall. */
  indexAt: (place: number) => number;
}

export function loadBlock(piece: string): Loaded {
  const byteCount = encoder.encodeInto(piece, bytes).written;
  let counted = 0;
  let index = 0;
  return {
    bytes,
    byteCount,
    indexAt(place) {
      if (byteCount === piece.length) return place;
      index += indexesBetween(counted, place);
      counted = place;
      return index;
    },
  };
}

function indexesBetween(from: number, to: number): number {
  let count = to - from;
  for (let place = from; place < to; place += 1) {
    if ((BLOCK[place >> 2] ?? 0) & ANY_PAST_ASCII) count += indexesBegunBy(bytes[place] ?? 0) - 1;
    // On to the last of these four bytes.
    else place |= 3;
  }
  return count;
}

/** A character of four bytes, an emoji for one, takes two indexes of a string. */
function indexesBegunBy(byte: number): number {
  if (byte >> 6 === CONTINUATION) return 0;
  return byte < FIRST_OF_FOUR ? 1 : 2;
}

/** So that no secret stays in memory. */
export function wipeBlock(): void {
  bytes.fill(0);
}
