import type { Span } from './scan';
import { createSieve, type Sieve, sift } from './sieve';

export interface Finding extends Span {
  /** Stretches before its end in which another secret's cue may stand. */
  retryIn?: Span[];
}

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of text. Three or more ASCII characters match in any case. */
  cues: readonly string[];
  /** Before the end of its finding, which may be empty, the rule is tried only in `retryIn`. */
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
  const findings = new Map<Rule, Finding>();
  // Kept apart, so that a retry which misreads the text cannot swallow the next cue.
  const findingsOfRetries = new Map<Rule, Finding>();
  sift(scanner, text, ({ cue, rule }, index) => {
    const outer = findings.get(rule);
    if (covers(outer, index)) return;
    const record = index < (outer?.end ?? 0) ? findingsOfRetries : findings;
    const last = record.get(rule);
    if (covers(last, index)) return;
    const found = rule.read(text, index, cue);
    if (!found) return;
    if (found.end > (last?.end ?? 0)) record.set(rule, found);
    if (found.end > found.start) spans.push(found);
  });
  return spans;
}

function covers(finding: Finding | undefined, index: number): boolean {
  if (!finding || index >= finding.end) return false;
  return !finding.retryIn?.some(({ start, end }) => index >= start && index < end);
}
