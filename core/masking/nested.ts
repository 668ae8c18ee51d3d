import { readQuoted } from './quoted';
import { type Enclosed, endOf, lineEnd, matchFrom, skip, type Span } from './scan';

const OPENERS = '{[(<';
const CLOSERS = '}])>';
/** A quote within a word is an apostrophe. A fresh line at the margin ends a cut structure. */
const STRUCTURE_MARK =
  /[{[(<}\])>]|[\w=-]['>](?=[\w ])|\\{0,15}["'`]|(?<![,{[\r])\r?\n(?![\s}\])"'])/g;

/** What stands inside the bracket that opens at `index`, however deep it goes. */
export function readBracketed(text: string, index: number): Enclosed | null {
  const opener = text[index];
  if (!opener || !OPENERS.includes(opener)) return null;
  const closer = CLOSERS[OPENERS.indexOf(opener)];
  const start = index + 1;
  let depth = 1;
  let mark = matchFrom(STRUCTURE_MARK, text, start);
  while (mark && !mark[0].endsWith('\n')) {
    if (mark[0] === opener) depth += 1;
    if (mark[0] === closer) depth -= 1;
    if (depth === 0) return { start, end: mark.index, after: endOf(mark) };
    mark = matchFrom(STRUCTURE_MARK, text, readQuoted(text, mark.index)?.after ?? endOf(mark));
  }
  const end = mark?.index ?? text.length;
  return { start, end, after: end };
}

const NEXT_LINE = /[\r\n]{1,8}([ \t]*)(- )?/y;

/** The YAML lines from `index` on that belong to a name which stands `indent` columns in. */
export function readIndented(text: string, index: number, indent: number): Span | null {
  let block: Span | null = null;
  let line = matchFrom(NEXT_LINE, text, index);
  while (line && (line[1] ?? '').length + (line[2] ? 1 : 0) > indent) {
    block ??= { start: endOf(line), end: index };
    block.end = lineEnd(text, endOf(line));
    line = matchFrom(NEXT_LINE, text, block.end);
  }
  return block;
}

const CHARACTER_DATA = /\s{0,200}<!\[CDATA\[/y;
const FIRST_CHILD = /(?:\r?\n\s{0,200})?<\w/y;
const TAG = /<(\/?)\w[^<>]{0,400}>/g;
/** Text that no end tag follows is the rest of a sentence about a `<token>`, unless it touches. */
const ELEMENT_TEXT = /[^<]{0,4096}(?=<\/)|\w[^\s<]*/y;

/** The content of the XML element whose start tag ends at `start`. */
export function readElement(text: string, start: number): Span {
  const data = skip(CHARACTER_DATA, text, start);
  if (data > start) {
    const end = text.indexOf(']]>', data);
    return { start: data, end: end < 0 ? text.length : end };
  }
  if (!matchFrom(FIRST_CHILD, text, start)) return { start, end: skip(ELEMENT_TEXT, text, start) };
  let depth = 1;
  for (let tag = matchFrom(TAG, text, start); tag; tag = TAG.exec(text)) {
    if (!tag[0].endsWith('/>')) depth += tag[1] ? -1 : 1;
    if (depth === 0) return { start, end: tag.index };
  }
  return { start, end: text.length };
}
