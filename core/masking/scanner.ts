import type { Span } from './scan';

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of ASCII text, three characters or longer, that match in any case. */
  cues: readonly string[];
  /** The rule is not tried again before the end of what it returns, which may be empty. */
  read: (text: string, index: number, cue: string) => Span | null;
}

/** A cue, found by the three of its characters that end `offset` into it. */
interface Trigger {
  cue: string;
  offset: number;
  rule: Rule;
  ruleNumber: number;
}

const CASE_BIT = 0x20;
/** A hash holds five bits of each of three characters, which is the same in either case. */
const HASHES = 1 << 15;
const RAREST_FIRST = 'zqjxkvwyb-_:gfhmp./udclrsnioate ';

/**
 * Looks for the cues of all rules in one pass. Patterns take longer on real logs, be it one for all
 * cues or one for each few: the cues' letters are too common for the engine to skip ahead.
 */
export function createScanner(rules: readonly Rule[]): (text: string) => Span[] {
  const triggers = new Map<number, Trigger[]>();
  const isTrigger = new Uint8Array(HASHES);
  rules.forEach((rule, ruleNumber) => {
    for (const cue of rule.cues) {
      const offset = endOfRarestThree(cue);
      const hash = hashBefore(cue, offset);
      triggers.set(hash, [...(triggers.get(hash) ?? []), { cue, offset, rule, ruleNumber }]);
      isTrigger[hash] = 1;
    }
  });

  return (text) => {
    const spans: Span[] = [];
    const readUpTo = rules.map(() => 0);
    for (let at = 0; at < text.length;) {
      at = nextStop(text, at, isTrigger);
      for (const { cue, offset, rule, ruleNumber } of triggers.get(hashBefore(text, at)) ?? []) {
        const index = at - offset;
        if (index < (readUpTo[ruleNumber] ?? 0) || !standsAt(text, index, cue)) continue;
        const span = rule.read(text, index, cue);
        if (span) readUpTo[ruleNumber] = span.end;
        if (span && span.end > span.start) spans.push(span);
      }
    }
    return spans;
  };
}

function endOfRarestThree(cue: string): number {
  const rank = (at: number): number => RAREST_FIRST.indexOf(cue.charAt(at).toLowerCase());
  const sums = Array.from(cue.slice(2), (_, at) => rank(at) + rank(at + 1) + rank(at + 2));
  return sums.indexOf(Math.min(...sums)) + 3;
}

function hashBefore(text: string, end: number): number {
  let hash = 0;
  for (let at = Math.max(0, end - 3); at < end; at += 1) {
    hash = (hash << 5) | (text.charCodeAt(at) & 0x1f);
  }
  return hash;
}

/**
 * The hot loop, four characters a turn: the first index past `from` at which a trigger may end. It
 * stops at each of the last few characters, so as not to read past the end.
 */
function nextStop(text: string, from: number, isTrigger: Uint8Array): number {
  const last = text.length - 4;
  let hashes = hashBefore(text, from);
  let at = from;
  for (; at < last; at += 4) {
    hashes =
      (hashes << 20) |
      ((text.charCodeAt(at) & 0x1f) << 15) |
      ((text.charCodeAt(at + 1) & 0x1f) << 10) |
      ((text.charCodeAt(at + 2) & 0x1f) << 5) |
      (text.charCodeAt(at + 3) & 0x1f);
    if (isTrigger[(hashes >> 15) & 0x7fff]) return at + 1;
    if (isTrigger[(hashes >> 10) & 0x7fff]) return at + 2;
    if (isTrigger[(hashes >> 5) & 0x7fff]) return at + 3;
    if (isTrigger[hashes & 0x7fff]) return at + 4;
  }
  return at + 1;
}

function standsAt(text: string, index: number, cue: string): boolean {
  if (index + cue.length > text.length) return false;
  for (let at = 0; at < cue.length; at += 1) {
    if ((text.charCodeAt(index + at) ^ cue.charCodeAt(at)) & ~CASE_BIT) return false;
  }
  return true;
}
