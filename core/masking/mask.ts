export const MASK = '••••••';

declare const masked: unique symbol;
/** Text that has been through the masker. Nothing else makes one. */
export type MaskedText = string & { readonly [masked]: true };

export interface Masked {
  text: MaskedText;
  /** How many secrets were replaced. */
  count: number;
}

const COLOUR_CODE = /\u001b\[[\d;]{0,40}m/g;
const NAMED_VALUE =
  /((?:authorization|api[-_]?key|appwrite-key|secret|token|password|cookie)["']? ?[:=] ?|bearer )[^\r\n]+/gi;

/** For display and copying: secrets are replaced and colour codes are removed. */
export function maskText(text: string, savedKeys: readonly string[]): Masked {
  let count = 0;
  const hide = (kept: string): string => {
    count += 1;
    return kept + MASK;
  };
  const result = savedKeys
    .filter(Boolean)
    .reduce((rest, key) => rest.replaceAll(key, () => hide('')), text.replace(COLOUR_CODE, ''))
    .replace(NAMED_VALUE, (_, name: string) => hide(name));
  return { text: result as MaskedText, count };
}

/** As `maskText`, but a text with no secret comes back untouched, colour codes included. */
export function maskSecrets(text: string, savedKeys: readonly string[] = []): string {
  const result = maskText(text, savedKeys);
  return result.count > 0 ? result.text : text;
}
