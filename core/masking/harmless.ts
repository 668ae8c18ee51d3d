import { type Field, placeOf } from './field';
import type { NameKind } from './names';
import { QUOTE } from './quoted';
import { anyOf, anyWord, MASK, pattern, skip } from './scan';
import { AUTH_SCHEME } from './unquoted';
import { looksRandom, startsWithCommonWord } from './words';

const NOTHING = anyWord('null nil none undefined true false nan');
const PLACEHOLDER = anyWord('redacted filtered hidden masked empty missing nil null array object');
/** Values that say that there is no secret, or that it is hidden already. */
const NO_SECRET = pattern('i')`^${anyOf([
  /(?:yes|no)(?:[)\r\n]|$)/,
  pattern()`(?:${NOTHING}|bool\(\w{4,5}\)|\*{3,80})(?=[,;]?(?:\s|$)|[)\]}"'\\]|[,;&]["'\\\w]{1,40}[:=])`,
  pattern()`["']?[[<]${PLACEHOLDER}[\]>]|["']\*{3,80}["']|\[(?:Function|Getter|Circular|object Object)`,
  /[,;)\]}]{1,8}(?:[\r\n]|$| \W{0,9}\w{1,40}\W{0,9}[:=])|&\w{1,40}=|\\{0,7}["'][,)\]}]{0,8}(?:[\r\n](?!\n )|$)|\\{1,8}[rn]/,
])}`;

/** A traceback quotes source lines, where `token = …` is followed by code and not by a value. */
const EXPRESSION =
  /^(?:await |new |[A-Za-z_$.>:-]+(?:\(\)|[([]["'$]|\([a-z_.]+[,)])|(?:process|os|self|this|req|request|context|config|settings)\.[A-Za-z_])/;
const COUNT_OR_PATH =
  /^(?:\d[\d.,]{0,6}(?![\w-])|(?:\d{1,3}(?:m?s|m|h)){1,3}\b|\/[a-z]+(?:[/\s"',\\]|$)|\{\s*["']?\w+["']?: ?\d+\b)/;
/** Go prints an empty field as nothing, so the next field follows at once. */
const GO_FIELD = /^(?:[A-Z][a-z]{2,20}){1,4}:\S*(?:\}| [A-Z]\w*:)/;
const HTTP_STATUS = /^[45]\d\d(?:\s|$)/;
const OPENING = pattern()`^(?:[[(]\s*)?${QUOTE}?`;
const PEEK_LENGTH = 96;

/** For each kind of name: whether the value that starts with `peek` is a secret. */
const IS_SECRET: Record<NameKind, (peek: string, field: Field) => boolean> = {
  secret: (peek, field) => !isNoValue(peek, field),
  likely: isLikelySecret,
  holder: (peek, field) => !peek.startsWith('{') && isLikelySecret(peek, field),
  possible: (peek) => looksRandom(content(peek)),
  generic: (peek, field) =>
    placeOf(field) === 'query'
      ? looksRandom(peek)
      : /^(?=\w*[a-z])(?=\w*[A-Z])[A-Za-z\d]{18}/.test(content(peek)) && looksRandom(content(peek)),
};

export function peekAt(text: string, index: number): string {
  return text.slice(index, index + PEEK_LENGTH);
}

export function isHarmless(peek: string, field: Field): boolean {
  return (
    peek.startsWith(MASK) ||
    !IS_SECRET[field.kind](peek, field) ||
    NO_SECRET.test(peek) ||
    isSourceCode(peek, field)
  );
}

function isSourceCode(peek: string, field: Field): boolean {
  if (!field.link.includes('=') || !EXPRESSION.test(peek) || hasRandomWord(peek)) return false;
  return field.link !== '=' || placeOf(field) !== 'line';
}

/** The value itself, without its opening marks and its scheme. */
export function content(peek: string): string {
  const inside = peek.replace(OPENING, '');
  return inside.slice(skip(AUTH_SCHEME, inside, 0));
}

function isNoValue(peek: string, field: Field): boolean {
  if (field.link !== ': ' && field.link !== ' ') return false;
  return GO_FIELD.test(peek) || (isSentence(peek) && placeOf(field) === 'prose');
}

/** "could not refresh token: connection refused" gives a cause, which the operator needs. */
export function isSentence(peek: string): boolean {
  const hasScheme = /^(?:Bearer|Basic|Token|Key|JWT) /.test(peek);
  const opensWithWords = startsWithCommonWord(hasScheme ? content(peek) : peek);
  return (opensWithWords || HTTP_STATUS.test(peek)) && !hasRandomWord(peek);
}

function hasRandomWord(peek: string): boolean {
  const [line = ''] = peek.split('\n', 1);
  return line.split(/[\s"'([]/).some(looksRandom);
}

function isLikelySecret(peek: string, field: Field): boolean {
  const value = content(peek);
  if (/^\d+\b(?!-)/.test(value) && /tokens$/i.test(field.name)) return false;
  if (COUNT_OR_PATH.test(value) || (startsWithCommonWord(value) && !/^[[(]/.test(peek)))
    return false;
  // Words after `auth: ` are more often a logger's message than a value.
  const isMessage = field.link === ': ' && placeOf(field) !== 'list' && /^[a-z]+ /i.test(value);
  return !(isMessage && /^\w/.test(peek));
}
