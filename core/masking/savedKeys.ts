import type { Span } from './scan';
import { findStretches } from './stretches';

/** This much of either end of a key gives it away, so a key that the log cut short is found too. */
const ANCHOR_LENGTH = 24;

/** URL encoders disagree on which punctuation they leave alone. */
const LEFT_BY_URL_ENCODERS = ["!'()*~", '~', '~/', '*', ''];
const PUNCTUATION = /[ -,/:-@[-^`{-~]/g;

/** One end of a key, in one of its spellings. */
interface Anchor {
  key: string;
  offset: number;
  piece: string;
}

export function findSavedKeys(text: string, savedKeys: readonly string[]): Span[] {
  const keys = savedKeys.map((key) => key.trim()).filter(Boolean);
  const anchors = [...new Set(keys.flatMap(spellings))].flatMap(anchorsOf);
  if (anchors.length === 0) return [];
  // A fleet has many keys, so each is first looked for in the few stretches that could hold it.
  const pieces = anchors.map(({ piece }) => piece);
  const shortest = Math.min(...pieces.map(({ length }) => length));
  const shortlist = findStretches(text, pieces.join(''), shortest)
    .map(({ start, end }) => text.slice(start, end))
    .join('');
  return anchors
    .filter(({ piece }) => shortlist.includes(piece))
    .flatMap((anchor) => findAround(text, anchor));
}

function anchorsOf(key: string): Anchor[] {
  const offsets = key.length > ANCHOR_LENGTH ? [0, key.length - ANCHOR_LENGTH] : [0];
  return offsets.map((offset) => ({
    key,
    offset,
    piece: key.slice(offset, offset + ANCHOR_LENGTH),
  }));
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
function findAround(text: string, { key, offset, piece }: Anchor): Span[] {
  const spans: Span[] = [];
  let found = text.indexOf(piece);
  while (found >= 0) {
    const origin = found - offset;
    let start = found;
    let end = found + piece.length;
    while (start > origin && text[start - 1] === key[start - 1 - origin]) start -= 1;
    while (end < origin + key.length && text[end] === key[end - origin]) end += 1;
    spans.push({ start, end });
    found = text.indexOf(piece, end);
  }
  return spans;
}
