import { BLOCK_LENGTH, loadBlock, wipeBlock } from './block';
import { ASCII } from './characters';
import { findMarked, mark } from './fours';

// Each cue is known by three of its characters. Wherever it stands, those are the first or the last
// three of a four that starts at an even place. Patterns take several times as long on real logs:
// the cues' letters are too common for the engine to skip ahead.

interface Cued {
  /** Three or more ASCII characters match in any case. An unusual cue gets a pass of its own. */
  cue: string;
}

interface Entry<Item> {
  item: Item;
  /** Where in the cue its three characters start. */
  offset: number;
}

export interface Sieve<Item> {
  byThree: ReadonlyMap<number, Entry<Item>[]>;
  unusual: Item[];
}

type OnCue<Item> = (item: Item, index: number) => void;

const CASE_BIT = 0x20;
const CASELESS_THREE = 0x5f5f5f;
const ANY_CHARACTER = [...Array(0x60).keys()].filter((code) => !(code & CASE_BIT));
const RAREST_FIRST = 'zqjxkvwyb-_:gfhmp./udclrsnioate ';
const RANKS = ASCII.map((character) => RAREST_FIRST.indexOf(character.toLowerCase()));
const USUAL_CUE = /^[ -~]{3,}$/;
/** Blocks overlap, so that any three characters are in one with their neighbours. */
const STRIDE = BLOCK_LENGTH - 4;

/** A sieve for these items, and for those of `base`. */
export function createSieve<Item extends Cued>(items: Item[], base?: Sieve<Item>): Sieve<Item> {
  const byThree = new Map(base?.byThree);
  const unusual = [...(base?.unusual ?? [])];
  for (const item of items) {
    if (USUAL_CUE.test(item.cue)) {
      const offset = startOfRarestThree(item.cue);
      const three = markAround(item.cue, offset);
      byThree.set(three, [...(byThree.get(three) ?? []), { item, offset }]);
    } else unusual.push(item);
  }
  return { byThree, unusual };
}

/** Reports each place where an item's cue stands, in one pass for them all. */
export function sift<Item extends Cued>(
  sieve: Sieve<Item>,
  text: string,
  onCue: OnCue<Item>,
): void {
  for (let start = 0; start < text.length; start += STRIDE) siftBlock(sieve, text, start, onCue);
  wipeBlock();
  for (const item of sieve.unusual) {
    for (let at = text.indexOf(item.cue); at >= 0; at = text.indexOf(item.cue, at + 1)) {
      onCue(item, at);
    }
  }
}

function siftBlock<Item extends Cued>(
  { byThree }: Sieve<Item>,
  text: string,
  start: number,
  onCue: OnCue<Item>,
): void {
  const from = Math.max(0, start - 1);
  const { bytes, byteCount, indexAt } = loadBlock(text.slice(from, from + BLOCK_LENGTH));
  for (const place of findMarked(byteCount)) {
    const entries = byThree.get(threeOf(bytes[place], bytes[place + 1], bytes[place + 2]));
    if (!entries) continue;
    const at = from + indexAt(place);
    if (at < start || at >= start + STRIDE) continue;
    for (const { item, offset } of entries) {
      if (standsAt(text, at - offset, item.cue)) onCue(item, at - offset);
    }
  }
}

/** Near the end, where keys differ, but not at an end, beside which any character may stand. */
function startOfRarestThree(cue: string): number {
  const margin = cue.length < 5 ? 0 : 1;
  let rarest = Math.max(margin, cue.length - 10);
  for (let at = rarest + 1; at + 3 + margin <= cue.length; at += 1) {
    if (commonness(cue, at) < commonness(cue, rarest)) rarest = at;
  }
  return rarest;
}

function commonness(cue: string, start: number): number {
  let sum = 0;
  for (let at = start; at < start + 3; at += 1) sum += RANKS[cue.charCodeAt(at)] ?? 0;
  return sum;
}

/** Marks each four that holds the cue's three characters from `at` on, and gives those three. */
function markAround(cue: string, at: number): number {
  const three = threeOf(cue.charCodeAt(at), cue.charCodeAt(at + 1), cue.charCodeAt(at + 2));
  for (const previous of codesAt(cue, at - 1)) mark(previous | (three << 8), 1);
  for (const next of codesAt(cue, at + 3)) mark(three | (next << 24), 0);
  return three;
}

function threeOf(first = 0, second = 0, third = 0): number {
  return (first | (second << 8) | (third << 16)) & CASELESS_THREE;
}

function codesAt(cue: string, index: number): number[] {
  return index >= 0 && index < cue.length ? [cue.charCodeAt(index)] : ANY_CHARACTER;
}

function standsAt(text: string, index: number, cue: string): boolean {
  if (index < 0 || index + cue.length > text.length) return false;
  for (let at = 0; at < cue.length; at += 1) {
    if ((text.charCodeAt(index + at) ^ cue.charCodeAt(at)) & ~CASE_BIT) return false;
  }
  return true;
}
