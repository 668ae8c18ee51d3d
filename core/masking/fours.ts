import { BLOCK } from './block';

// A "four" is four neighbouring bytes of the block, without their case, as one number.

const CASELESS_PAIR = 0x5f5f;
const SPREAD = 37;

/** Several fours share a slot, so a mark says only that a place is worth a closer look. */
const marks = new Uint8Array(slotOf(CASELESS_PAIR, CASELESS_PAIR) + 1);
// The bundler reads an import through a getter at each use.
const block = BLOCK;

function slotOf(firstPair: number, secondPair: number): number {
  return firstPair * SPREAD + secondPair;
}

export function mark(four: number): void {
  marks[slotOf(four & CASELESS_PAIR, (four >> 16) & CASELESS_PAIR)] = 1;
}

/** The hot loop. It gives the even places whose fours are marked. */
export function findMarked(byteCount: number): number[] {
  const places: number[] = [];
  let before = 0;
  for (let at = 0, end = (byteCount + 3) >> 2; at < end; at += 1) {
    const bytes = block[at] ?? 0;
    const first = bytes & CASELESS_PAIR;
    const second = (bytes >> 16) & CASELESS_PAIR;
    if (marks[slotOf(before, first)]) places.push(at * 4 - 2);
    if (marks[slotOf(first, second)]) places.push(at * 4);
    before = second;
  }
  return places;
}
