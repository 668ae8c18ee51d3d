import { BLOCK } from './block';

// A "four" is four neighbouring bytes of the block, without their case, as one number.

const CASELESS_PAIR = 0x5f5f;
const SPREAD = 37;

/**
 * Bit 0 is for a four's first three bytes, and bit 1 for its last three. Several fours share a
 * slot, so a mark says only that a place is worth a closer look.
 */
const marks = new Uint8Array(slotOf(CASELESS_PAIR, CASELESS_PAIR) + 1);
// Views of its own: Metro would turn each use of the import, or of an alias, into a call.
const words = new Int32Array(BLOCK.buffer);
const pairs = new Uint16Array(BLOCK.buffer);

function slotOf(firstPair: number, secondPair: number): number {
  return firstPair * SPREAD + secondPair;
}

function pairAt(place: number): number {
  return place < 0 ? 0 : (pairs[place >> 1] ?? 0) & CASELESS_PAIR;
}

/** Marks the three bytes that start `offset` into a four. */
export function mark(four: number, offset: 0 | 1): void {
  const slot = slotOf(four & CASELESS_PAIR, (four >> 16) & CASELESS_PAIR);
  marks[slot] = (marks[slot] ?? 0) | (1 << offset);
}

/** The places in the block at which three marked bytes start. */
export function findMarked(byteCount: number): number[] {
  const places: number[] = [];
  const end = (byteCount + 3) >> 2;
  for (let word = nextMarked(0, end); word < end; word = nextMarked(word + 1, end)) {
    for (let place = Math.max(0, word * 4 - 2); place <= word * 4; place += 2) {
      const bits = marks[slotOf(pairAt(place), pairAt(place + 2))] ?? 0;
      if (bits & 1) places.push(place);
      if (bits & 2) places.push(place + 1);
    }
  }
  return places;
}

/** The hot loop. It gives the next word in which a marked four ends, or `end`. */
function nextMarked(from: number, end: number): number {
  let before = pairAt(from * 4 - 2);
  for (let word = from; word < end; word += 1) {
    const bytes = words[word] ?? 0;
    const first = bytes & CASELESS_PAIR;
    const second = (bytes >> 16) & CASELESS_PAIR;
    if (marks[slotOf(before, first)] || marks[slotOf(first, second)]) return word;
    before = second;
  }
  return end;
}
