import { findInAddresses } from './addresses';
import { withoutColour } from './colour';
import { findInColumns } from './columns';
import { CREDENTIALS } from './credentials';
import { NAMED_VALUE } from './namedValues';
import { PRIVATE_KEY } from './privateKeys';
import { savedKeyRules } from './savedKeys';
import { MASK } from './scan';
import { createScanner, findByRules } from './scanner';
import { joinOverlaps, replaceSpans } from './spans';
import { findUnprefixedKeys, TOKENS } from './tokens';

declare const masked: unique symbol;
/** Text that has been through the masker. Nothing else makes one. */
export type MaskedText = string & { readonly [masked]: true };

interface Masked {
  text: MaskedText;
  /** How many secrets were replaced. */
  count: number;
}

const FIXED_RULES = createScanner([
  NAMED_VALUE,
  PRIVATE_KEY,
  ...Object.values(TOKENS),
  ...Object.values(CREDENTIALS),
]);

/** For display and copying: secrets are replaced and colour codes are removed. */
export type Masker = (text: string) => Masked;

/** One masker serves many texts, so that a fleet's keys are prepared only once. */
export function createMasker(savedKeys: readonly string[]): Masker {
  const scanner = createScanner(savedKeyRules(savedKeys), FIXED_RULES);
  return (text) => {
    const plain = withoutColour(text);
    const secrets = joinOverlaps([
      findUnprefixedKeys(plain),
      findInAddresses(plain),
      findInColumns(plain),
      findByRules(scanner, plain),
    ]).filter(({ start, end }) => end - start !== MASK.length || !plain.startsWith(MASK, start));
    return { text: replaceSpans(plain, secrets, MASK) as MaskedText, count: secrets.length };
  };
}

export function maskText(text: string, savedKeys: readonly string[]): Masked {
  return createMasker(savedKeys)(text);
}

/** As `maskText`, but a text with no secret comes back untouched, colour codes included. */
export function maskSecrets(text: string, savedKeys: readonly string[] = []): string {
  const result = maskText(text, savedKeys);
  return result.count > 0 ? result.text : text;
}
