import type { Span } from './scan';

/** All the spans in order, with those that touch or overlap made one. */
export function joinOverlaps(lists: Span[][]): Span[] {
  const joined: Span[] = [];
  let last: Span | undefined;
  for (const span of joined.concat(...lists).sort((a, b) => a.start - b.start)) {
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push((last = span));
  }
  return joined;
}

/** The spans are in order and apart. */
export function replaceSpans(text: string, spans: Span[], replacement: string): string {
  const kept = spans.map(({ start }, index) => text.slice(spans[index - 1]?.end ?? 0, start));
  kept.push(text.slice(spans.at(-1)?.end ?? 0));
  // A join copies. Adding the pieces up would be quicker, but would keep the secrets in memory.
  return kept.join(replacement);
}
