export const MASK = '••••••';

/** A stretch of text to hide. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** What stands inside quotes or brackets, and the index after the mark that closes them. */
export interface Enclosed extends Span {
  after: number;
}

/** Builds a pattern from others: pattern('y')`${QUOTE}?:` */
export function pattern(flags = '') {
  return (template: TemplateStringsArray, ...parts: RegExp[]): RegExp =>
    new RegExp(String.raw(template, ...parts.map((part) => `(?:${part.source})`)), flags);
}

export function anyOf(choices: readonly RegExp[], flags = ''): RegExp {
  return new RegExp(choices.map((choice) => choice.source).join('|'), flags);
}

/** A pattern for any one of the words in a list that white space separates. */
export function anyWord(list: string): RegExp {
  return new RegExp(list.trim().split(/\s+/).join('|'));
}

/** A sticky pattern for a place that `before` leads up to. In it, `^` is the start of a line. */
export function behind(before: RegExp): RegExp {
  return pattern(`my${before.flags}`)`(?<=${before})`;
}

/** Runs a sticky pattern at `index`, or a global one from there on. */
export function matchFrom(search: RegExp, text: string, index: number): RegExpExecArray | null {
  search.lastIndex = index;
  return search.exec(text);
}

/** The index after what a sticky pattern matches at `index`, or `index` if it does not match. */
export function skip(sticky: RegExp, text: string, index: number): number {
  return matchesAt(sticky, text, index) ? sticky.lastIndex : index;
}

export function matchesAt(sticky: RegExp, text: string, index: number): boolean {
  sticky.lastIndex = index;
  return sticky.test(text);
}

export function endOf(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** The group that ends a match, or all of it if it has none. `offset` is where its input starts. */
export function secretOf(match: RegExpExecArray, offset = 0): Span {
  const end = offset + endOf(match);
  return { start: end - (match[1] ?? match[0]).length, end };
}

/** What the group in a sticky lookbehind holds at `index`, or the empty text. */
export function lookBack(sticky: RegExp, text: string, index: number): string {
  return matchFrom(sticky, text, index)?.[1] ?? '';
}

/** A line break, real or spelled out inside a string. */
export const NEW_LINE = /\r?\n|(?:\\{1,8}r)?\\{1,8}n/;
const REST_OF_LINE = /[^\r\n]*/y;

export function lineEnd(text: string, index: number): number {
  return skip(REST_OF_LINE, text, index);
}
