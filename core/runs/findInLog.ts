import type { MaskedText } from '../masking';
import type { TextSpan } from './logRows';

export const MOST_LOG_MATCHES = 5000;

const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;
// A phone's keyboard curls the quotes that are typed, and a log's are straight.
const SINGLE_QUOTE = /['‘’]/g;
const DOUBLE_QUOTE = /["“”]/g;

/** Where `sought` stands in the text, in any letter case. Stops at MOST_LOG_MATCHES. */
export function findInLog(text: MaskedText, sought: string): TextSpan[] {
  const source = sought
    .trim()
    .replace(REGEXP_SYNTAX, '\\$&')
    .replace(SINGLE_QUOTE, SINGLE_QUOTE.source)
    .replace(DOUBLE_QUOTE, DOUBLE_QUOTE.source);
  if (source === '') return [];
  const matches: TextSpan[] = [];
  // Lowering the text's case instead would move the offsets after a letter such as İ.
  for (const match of text.matchAll(new RegExp(source, 'gi'))) {
    matches.push({ start: match.index, end: match.index + match[0].length });
    if (matches.length === MOST_LOG_MATCHES) break;
  }
  return matches;
}

const TELLING_CHARS = 60;
const LAST_WORD = /(?:^|:?\s)\S*$/;

/** The line on which a headline starts. It may have been cut short, or put together from parts. */
export function lineHolding(text: MaskedText, headline: string): TextSpan | null {
  let at = -1;
  for (
    let words = headline.slice(0, TELLING_CHARS);
    words && at === -1;
    words = words.replace(LAST_WORD, '')
  ) {
    at = text.indexOf(words);
  }
  if (at === -1) return null;
  const lineEnd = text.indexOf('\n', at);
  return { start: text.lastIndexOf('\n', at) + 1, end: lineEnd === -1 ? text.length : lineEnd };
}

interface RowPiece extends TextSpan {
  /** The match that this piece shows all or part of. */
  match: TextSpan | null;
}

/** Splits a row where matches begin and end. A match may run on from one row into the next. */
export function splitAtMatches(row: TextSpan, matches: readonly TextSpan[]): RowPiece[] {
  const pieces: RowPiece[] = [];
  let at = row.start;
  for (const match of matches.filter(({ start, end }) => end > row.start && start < row.end)) {
    const start = Math.max(match.start, row.start);
    const end = Math.min(match.end, row.end);
    pieces.push({ start: at, end: start, match: null }, { start, end, match });
    at = end;
  }
  pieces.push({ start: at, end: row.end, match: null });
  return pieces.filter(({ start, end }) => end > start);
}
