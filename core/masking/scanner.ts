import type { Span } from './scan';
import { createSieve, type Sieve, sift } from './sieve';

export interface Finding extends Span {
  /** Stretches before its end in which another secret's cue may stand. */
  unread?: Span[];
}

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of text. Three or more ASCII characters match in any case. */
  cues: readonly string[];
  /** Up to the end of a finding, which may be empty, it is tried again only in what is unread. */
  read: (text: string, index: number, cue: string) => Finding | null;
}

type Scanner = Sieve<{ cue: string; rule: Rule }>;

/** A scanner for these rules, and for those of `base`. */
export function createScanner(rules: readonly Rule[], base?: Scanner): Scanner {
  return createSieve(
    rules.flatMap((rule) => rule.cues.map((cue) => ({ cue, rule }))),
    base,
  );
}

export function findByRules(scanner: Scanner, text: string): Span[] {
  const spans: Span[] = [];
  const farthest = new Map<Rule, Finding>();
  sift(scanner, text, ({ cue, rule }, index) => {
    const last = farthest.get(rule);
    if (last && hasRead(last, index)) return;
    const found = rule.read(text, index, cue);
    if (!found) return;
    if (found.end > (last?.end ?? 0)) farthest.set(rule, found);
    if (found.end > found.start) spans.push(found);
  });
  return spans;
}

function hasRead(finding: Finding, index: number): boolean {
  if (index >= finding.end) return false;
  return !finding.unread?.some(({ start, end }) => index >= start && index < end);
}
