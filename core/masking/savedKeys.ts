import type { Rule } from './scanner';

/** A key is looked for in pieces this long, so one that the log cut or wrapped is found too. */
const ANCHOR_LENGTH = 20;

/** URL encoders disagree on which punctuation they leave alone. */
const LEFT_BY_URL_ENCODERS = ["!'()*~", '~', '~/', '*', ''];
const PUNCTUATION = /[ -,/:-@[-^`{-~]/g;

/** One rule for each spelling of each key. */
export function savedKeyRules(savedKeys: readonly string[]): Rule[] {
  const keys = savedKeys.map((key) => key.trim()).filter(Boolean);
  return [...new Set(keys.flatMap(spellings))].map(ruleFor);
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

function anchorsOf(key: string): string[] {
  return Array.from({ length: Math.ceil(key.length / ANCHOR_LENGTH) }, (_, number) =>
    key.slice(0, (number + 1) * ANCHOR_LENGTH).slice(-ANCHOR_LENGTH),
  );
}

/** Finds an anchor, with as much of its key as stands on either side of it. */
function ruleFor(key: string): Rule {
  return {
    cues: anchorsOf(key),
    read: (text, found, anchor) => {
      if (!text.startsWith(anchor, found)) return null;
      const origin = found - key.indexOf(anchor);
      let start = found;
      let end = found + anchor.length;
      while (start > origin && text[start - 1] === key[start - 1 - origin]) start -= 1;
      while (end < origin + key.length && text[end] === key[end - origin]) end += 1;
      return { start, end };
    },
  };
}
