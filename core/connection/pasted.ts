const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** `NAME=`, `export NAME=`, `X-Name: ` or `"name":`. A bare colon is a scheme's or a port's. */
const LABEL = /^(?:export\s+)?[A-Za-z_][\w-]*(?:\s*=(?=[^=])|["']\s*:|:(?=[\s"']))/;
const WRAPPING = /[\s"'`“”„‘’«»<>,;]/;

function unwrap(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && WRAPPING.test(text.charAt(start))) start++;
  while (start < end && WRAPPING.test(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** The value alone, from a line as it is copied out of a .env file, a config or a chat. */
export function cleanPasted(text: string): string {
  return unwrap(unwrap(text.normalize('NFKC').replace(INVISIBLE, '')).replace(LABEL, ''));
}

export function looksLikeKey(text: string): boolean {
  return /\b(?:standard|dynamic|ephemeral)_[\w.-]{16}|[\da-f]{64}/i.test(text);
}
