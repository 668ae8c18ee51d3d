import type { Rule } from './scanner';

/** This much of either end of a key gives it away, so a key that the log cut short is found too. */
const ANCHOR_LENGTH = 24;

/** URL encoders disagree on which punctuation they leave alone. */
const LEFT_BY_URL_ENCODERS = ["!'()*~", '~', '~/', '*', ''];
const PUNCTUATION = /[ -,/:-@[-^`{-~]/g;

/** One rule for each end of each key, in each of its spellings. */
export function savedKeyRules(savedKeys: readonly string[]): Rule[] {
  const keys = savedKeys.map((key) => key.trim()).filter(Boolean);
  return [...new Set(keys.flatMap(spellings))].flatMap((key) => {
    const offsets = key.length > ANCHOR_LENGTH ? [0, key.length - ANCHOR_LENGTH] : [0];
    return offsets.map((offset) => anchoredAt(offset, key));
  });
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

/** Finds the anchor, with as much of its key as stands on either side of it. */
function anchoredAt(offset: number, key: string): Rule {
  return {
    cues: [key.slice(offset, offset + ANCHOR_LENGTH)],
    read: (text, found, anchor) => {
      if (!text.startsWith(anchor, found)) return null;
      const origin = found - offset;
      let start = found;
      let end = found + anchor.length;
      while (start > origin && text[start - 1] === key[start - 1 - origin]) start -= 1;
      while (end < origin + key.length && text[end] === key[end - origin]) end += 1;
      return { start, end };
    },
  };
}
