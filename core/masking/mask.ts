import { withoutColour } from './colour';
import { CREDENTIALS } from './credentials';
import { NAMED_VALUE } from './namedValues';
import { PRIVATE_KEY } from './privateKeys';
import { findSavedKeys } from './savedKeys';
import { MASK, type Span } from './scan';
import { createScanner } from './scanner';
import { findUnprefixedKeys, TOKENS } from './tokens';

declare const masked: unique symbol;
/** Text that has been through the masker. Nothing else makes one. */
export type MaskedText = string & { readonly [masked]: true };

export interface Masked {
  text: MaskedText;
  /** How many secrets were replaced. */
  count: number;
}

const findByRules = createScanner([
  NAMED_VALUE,
  PRIVATE_KEY,
  ...Object.values(TOKENS),
  ...Object.values(CREDENTIALS),
]);

/** For display and copying: secrets are replaced and colour codes are removed. */
export function maskText(text: string, savedKeys: readonly string[]): Masked {
  const plain = withoutColour(text);
  const secrets = joinOverlaps([
    ...findSavedKeys(plain, savedKeys),
    ...findUnprefixedKeys(plain),
    ...findByRules(plain),
  ]);
  const kept: string[] = [];
  let keptFrom = 0;
  for (const { start, end } of secrets) {
    if (end - start === MASK.length && plain.startsWith(MASK, start)) continue;
    kept.push(plain.slice(keptFrom, start));
    keptFrom = end;
  }
  kept.push(plain.slice(keptFrom));
  return { text: kept.join(MASK) as MaskedText, count: kept.length - 1 };
}

/** As `maskText`, but a text with no secret comes back untouched, colour codes included. */
export function maskSecrets(text: string, savedKeys: readonly string[] = []): string {
  const result = maskText(text, savedKeys);
  return result.count > 0 ? result.text : text;
}

function joinOverlaps(spans: Span[]): Span[] {
  const joined: Span[] = [];
  let last: Span | undefined;
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else if (span.end > span.start) joined.push((last = span));
  }
  return joined;
}
