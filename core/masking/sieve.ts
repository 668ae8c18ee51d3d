import { BLOCK, BLOCK_LENGTH, loadBlock, wipeBlock } from './block';

// Text is read two characters at a time. Each cue is known by two neighbouring pairs, its window,
// and has one window for where it stands at an even index and one for an odd. Patterns take several
// times as long on real logs: the cues' letters are too common for the engine to skip ahead.

interface Cued {
  /** ASCII text, three characters or longer, that matches in any case. */
  cue: string;
}

interface Window<Item> {
  item: Item;
  /** Where in the cue it starts. It may reach past either end, where any character fits. */
  offset: number;
}

type OnCue<Item> = (item: Item, index: number) => void;

/** Windows are sorted into groups, one for each bit of a number. */
const GROUPS = 32;
const CASE_BIT = 0x20;
/** Two ASCII characters, without their case. */
const PAIR = 0x5f5f;
const ANY_CHARACTER = Array.from({ length: 0x60 }, (_, code) => code);
const RAREST_FIRST = 'zqjxkvwyb-_:gfhmp./udclrsnioate ';

/** Gives a function that reports each place where an item's cue stands, in one pass for them all. */
export function createSieve<Item extends Cued>(
  items: readonly Item[],
): (text: string, onCue: OnCue<Item>) => void {
  const groups = groupWindows(items);
  const openedBy = groupsByPair(groups, 0);
  const closedBy = groupsByPair(groups, 2);
  const block = BLOCK;

  function confirm(found: number, text: string, at: number, onCue: OnCue<Item>): void {
    for (let left = found; left !== 0; left &= left - 1) {
      for (const { item, offset } of groups[GROUPS - 1 - Math.clz32(left & -left)] ?? []) {
        if (standsAt(text, at - offset, item.cue)) onCue(item, at - offset);
      }
    }
  }

  /** The hot loop. It takes, and gives, the groups that the last pair has opened. */
  function siftBlock(text: string, start: number, opened: number, onCue: OnCue<Item>): number {
    const piece = text.slice(start, start + BLOCK_LENGTH);
    loadBlock(piece);
    for (let at = 0, end = piece.length; at < end; at += 4) {
      const four = block[at >> 2] ?? 0;
      const first = four & PAIR;
      const second = (four >> 16) & PAIR;
      const across = opened & (closedBy[first] ?? 0);
      const within = (openedBy[first] ?? 0) & (closedBy[second] ?? 0);
      if (across !== 0) confirm(across, text, start + at - 2, onCue);
      if (within !== 0) confirm(within, text, start + at, onCue);
      opened = openedBy[second] ?? 0;
    }
    return opened;
  }

  return (text, onCue) => {
    let opened = 0;
    for (let start = 0; start < text.length; start += BLOCK_LENGTH) {
      opened = siftBlock(text, start, opened, onCue);
    }
    wipeBlock();
  };
}

/** Short cues let the most through, so they are dealt out first, each to a group of its own. */
function groupWindows<Item extends Cued>(items: readonly Item[]): Window<Item>[][] {
  const windows = [...items]
    .sort((a, b) => a.cue.length - b.cue.length)
    .flatMap((item) => {
      const offset = startOfRarestThree(item.cue);
      return [
        { item, offset },
        { item, offset: offset - 1 },
      ];
    });
  return Array.from({ length: GROUPS }, (_, group) =>
    windows.filter((_window, number) => number % GROUPS === group),
  );
}

function startOfRarestThree(cue: string): number {
  const rank = (at: number): number => RAREST_FIRST.indexOf(cue.charAt(at).toLowerCase());
  const sums = Array.from(cue.slice(2), (_, at) => rank(at) + rank(at + 1) + rank(at + 2));
  return sums.indexOf(Math.min(...sums));
}

/** For each pair: the groups in which a window has it at `place`. */
function groupsByPair(groups: Window<Cued>[][], place: number): Int32Array {
  const table = new Int32Array(PAIR + 1);
  groups.forEach((windows, group) => {
    for (const { item, offset } of windows) {
      for (const low of codesAt(item.cue, offset + place)) {
        for (const high of codesAt(item.cue, offset + place + 1)) {
          const pair = (low | (high << 8)) & PAIR;
          table[pair] = (table[pair] ?? 0) | (1 << group);
        }
      }
    }
  });
  return table;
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
