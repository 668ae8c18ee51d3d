import type { Span } from './scan';

/** This much of either end of a key gives it away, so a key that the log cut short is found too. */
const ANCHOR_LENGTH = 24;

/** URL encoders disagree on which punctuation they leave alone. */
const LEFT_BY_URL_ENCODERS = ["!'()*~", '~', '~/', '*', ''];
const PUNCTUATION = /[ -,/:-@[-^`{-~]/g;

export function findSavedKeys(text: string, savedKeys: readonly string[]): Span[] {
  const keys = savedKeys.map((key) => key.trim()).filter(Boolean);
  return [...new Set(keys.flatMap(spellings))].flatMap((key) => [
    ...findAround(text, key, 0),
    ...(key.length > ANCHOR_LENGTH ? findAround(text, key, key.length - ANCHOR_LENGTH) : []),
  ]);
}

function spellings(key: string): string[] {
  if (key.search(PUNCTUATION) < 0) return [key];
  const inJson = JSON.stringify(key).slice(1, -1);
  const inUrls = LEFT_BY_URL_ENCODERS.map((left) =>
    key.replace(PUNCTUATION, (mark) =>
      left.includes(mark) ? mark : `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    ),
  ).flatMap((encoded) => [
    encoded,
    encoded.replace(/%../g, (escape) => escape.toLowerCase()),
    encoded.replaceAll('%20', '+'),
    encoded.replaceAll('%', '%25'),
  ]);
  return [key, inJson, inJson.replaceAll('/', '\\/'), ...inUrls];
}

/** Finds the piece of `key` at `offset`, with as much of the key as stands on either side of it. */
function findAround(text: string, key: string, offset: number): Span[] {
  const anchor = key.slice(offset, offset + ANCHOR_LENGTH);
  const spans: Span[] = [];
  let found = text.indexOf(anchor);
  while (found >= 0) {
    const origin = found - offset;
    let start = found;
    let end = found + anchor.length;
    while (start > origin && text[start - 1] === key[start - 1 - origin]) start -= 1;
    while (end < origin + key.length && text[end] === key[end - origin]) end += 1;
    spans.push({ start, end });
    found = text.indexOf(anchor, end);
  }
  return spans;
}
