import type { Span } from './scan';
import { createSieve, type Sieve, sift } from './sieve';

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of text. Three or more ASCII characters match in any case. */
  cues: readonly string[];
  /** The rule is not tried again before the end of what it returns, which may be empty. */
  read: (text: string, index: number, cue: string) => Span | null;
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
  const readUpTo = new Map<Rule, number>();
  sift(scanner, text, ({ cue, rule }, index) => {
    if (index < (readUpTo.get(rule) ?? 0)) return;
    const span = rule.read(text, index, cue);
    if (span) readUpTo.set(rule, span.end);
    if (span && span.end > span.start) spans.push(span);
  });
  return spans;
}
