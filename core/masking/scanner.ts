import type { Span } from './scan';

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of ASCII text, three characters or longer, that match in any case. */
  cues: readonly string[];
  /** The rule is not tried again before the end of what it returns, which may be empty. */
  read: (text: string, index: number, cue: string) => Span | null;
}

interface Trigger {
  cue: string;
  rule: Rule;
  ruleNumber: number;
}

const CASE_BIT = 0x20;
/** A hash holds five bits of each of three characters, which is the same in either case. */
const HASHES = 1 << 15;

/** Looks for the cues of all rules in one pass, where a pattern for each would need dozens. */
export function createScanner(rules: readonly Rule[]): (text: string) => Span[] {
  const triggers = new Map<number, Trigger[]>();
  const endsCue = new Uint8Array(HASHES);
  rules.forEach((rule, ruleNumber) => {
    for (const cue of rule.cues) {
      const hash = hashBefore(cue, cue.length);
      triggers.set(hash, [...(triggers.get(hash) ?? []), { cue, rule, ruleNumber }]);
      endsCue[hash] = 1;
    }
  });

  return (text) => {
    const spans: Span[] = [];
    const readUpTo = rules.map(() => 0);
    for (let end = nextCueEnd(text, 0, endsCue); end > 0; end = nextCueEnd(text, end, endsCue)) {
      for (const { cue, rule, ruleNumber } of triggers.get(hashBefore(text, end)) ?? []) {
        const index = end - cue.length;
        if (index < (readUpTo[ruleNumber] ?? 0) || !standsAt(text, index, cue)) continue;
        const span = rule.read(text, index, cue);
        if (span) readUpTo[ruleNumber] = span.end;
        if (span && span.end > span.start) spans.push(span);
      }
    }
    return spans;
  };
}

function roll(hash: number, code: number): number {
  return ((hash << 5) | (code & 0x1f)) & 0x7fff;
}

function hashBefore(text: string, end: number): number {
  let hash = 0;
  for (let at = Math.max(0, end - 3); at < end; at += 1) hash = roll(hash, text.charCodeAt(at));
  return hash;
}

/** The hot loop: the first index past `from` at which a cue may end, or 0. */
function nextCueEnd(text: string, from: number, endsCue: Uint8Array): number {
  let hash = hashBefore(text, from);
  for (let at = from, { length } = text; at < length; at += 1) {
    hash = roll(hash, text.charCodeAt(at));
    if (endsCue[hash] === 1) return at + 1;
  }
  return 0;
}

function standsAt(text: string, index: number, cue: string): boolean {
  for (let at = 0; at < cue.length; at += 1) {
    if ((text.charCodeAt(index + at) ^ cue.charCodeAt(at)) & ~CASE_BIT) return false;
  }
  return true;
}
