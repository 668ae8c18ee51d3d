import type { Span } from './scan';
import { createSieve } from './sieve';

/** One way to find a secret. It is tried only where one of its cues stands. */
export interface Rule {
  /** Pieces of ASCII text, three characters or longer, that match in any case. */
  cues: readonly string[];
  /** The rule is not tried again before the end of what it returns, which may be empty. */
  read: (text: string, index: number, cue: string) => Span | null;
}

export function createScanner(rules: readonly Rule[]): (text: string) => Span[] {
  const sift = createSieve(
    rules.flatMap(({ cues, read }, ruleNumber) => cues.map((cue) => ({ cue, read, ruleNumber }))),
  );
  return (text) => {
    const spans: Span[] = [];
    const readUpTo = rules.map(() => 0);
    sift(text, ({ cue, read, ruleNumber }, index) => {
      if (index < (readUpTo[ruleNumber] ?? 0)) return;
      const span = read(text, index, cue);
      if (span) readUpTo[ruleNumber] = span.end;
      if (span && span.end > span.start) spans.push(span);
    });
    return spans;
  };
}
