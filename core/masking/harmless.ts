import type { Field } from './field';
import type { NameKind } from './names';
import { QUOTE } from './quoted';
import { anyOf, anyWord, MASK, pattern, skip } from './scan';
import { AUTH_SCHEME } from './unquoted';
import { looksRandom, startsWithCommonWord } from './words';

const NOTHING = anyWord('null nil none undefined true false nan');
const PLACEHOLDER = anyWord('redacted filtered hidden masked empty missing nil null array object');
const WORD_OF_COMPLAINT = anyWord(String.raw`
  the this a field password token string value input invalid is required expected received undefined
  must should to be contain have too short small long at least most characters? character\(s\) [<>=]{0,2}\d{1,3}
`);
/** A form's one complaint about a field. */
const FIELD_ERROR = pattern()`\[\s*${QUOTE}(?:${WORD_OF_COMPLAINT}[:,]? )+${WORD_OF_COMPLAINT}\.?${QUOTE}\s*\]`;
/** Values that say that there is no secret, or that it is hidden already. */
const NO_SECRET = pattern('i')`^${anyOf([
  /(?:yes|no)(?:[)\r\n]|$)/,
  /bearer [[<{]token[\]>}](?!\w)/,
  FIELD_ERROR,
  // A range of a package's versions
  /["'][\^~]\d{1,3}\.\d{1,3}\.\d{1,3}["']/,
  // A template and a parameter's type, in a quoted source line
  /(?:`|f["'])(?:\w{1,12} )?\$?\{[a-z_.]{1,60}\}["'`]|(?:str|string)(?:\)(?::| ->| \{)|, \w{1,40}: (?:str|int|bool|number))/,
  // A parameter of an SQL statement, and a line and column after a file's name
  /(?:\$\d\d?|\?)(?: (?:where|and|or|limit) |, \w{1,40} ?=|[\r\n]|$)|\d{1,5}:\d{1,5}\)/,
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
/** `?code=SUMMER25` is a coupon, and `?code=ERR_HTTP2_PING` an error. */
const NO_CONSTANT = /^(?![A-Z\d]{1,15}(?:[_-][A-Z\d]{1,10}){0,4}(?![\w%/.-]))/;
const LONG_MIXED_CASE = /^(?=\w*[a-z])(?=\w*[A-Z])[A-Za-z\d]{18}/;
/** Logfmt prints an empty value as nothing: `token= err=…`. */
const CAUSE_FIELD = /^(?:err|error|msg|reason)=/;
const HTTP_STATUS = /^[45]\d\d(?:\s|$)/;
const OPENING = pattern('iy')`(?:[[(]\s*)?${QUOTE}?${AUTH_SCHEME}?`;
const PEEK_LENGTH = 96;

/** For each kind of name: whether the value that starts with `peek` is a secret. */
const IS_SECRET: Record<NameKind, (peek: string, field: Field) => boolean> = {
  secret: (peek, field) => !isNoValue(peek, field),
  likely: isLikelySecret,
  holder: (peek, field) => !peek.startsWith('{') && isLikelySecret(peek, field),
  possible: (peek) => looksRandom(content(peek)),
  generic: (peek, { place }) =>
    (place === 'query' ? NO_CONSTANT : LONG_MIXED_CASE).test(content(peek)) &&
    looksRandom(content(peek)),
};

export function peekAt(text: string, index: number): string {
  return text.slice(index, index + PEEK_LENGTH);
}

export function isHarmless(peek: string, field: Field): boolean {
  return (
    peek.startsWith(MASK) ||
    !IS_SECRET[field.kind](peek, field) ||
    NO_SECRET.test(peek) ||
    (field.link === '= ' && CAUSE_FIELD.test(peek)) ||
    isSourceCode(peek, field)
  );
}

function isSourceCode(peek: string, field: Field): boolean {
  if (!field.link.includes('=') || !EXPRESSION.test(peek) || hasRandomWord(peek)) return false;
  return field.link !== '=' || field.place !== 'line';
}

/** The value itself, without its opening marks and its scheme. */
export function content(peek: string): string {
  return peek.slice(skip(OPENING, peek, 0));
}

function isNoValue(peek: string, field: Field): boolean {
  if (field.link !== ': ' && field.link !== ' ') return false;
  return GO_FIELD.test(peek) || (field.place === 'prose' && isSentence(peek));
}

/** "could not refresh token: connection refused" gives a cause, which the operator needs. */
export function isSentence(peek: string): boolean {
  const hasScheme = /^(?:Bearer|Basic|Token|Key|JWT) /.test(peek);
  const opensWithWords = startsWithCommonWord(hasScheme ? content(peek) : peek);
  return (opensWithWords || HTTP_STATUS.test(peek)) && !hasRandomWord(peek);
}

export function hasRandomWord(peek: string): boolean {
  const [line = ''] = peek.split('\n', 1);
  return line.split(/[\s"'([]/).some(looksRandom);
}

function isLikelySecret(peek: string, field: Field): boolean {
  const value = content(peek);
  if (/^\d+\b(?!-)/.test(value) && /tokens$/i.test(field.name)) return false;
  if (COUNT_OR_PATH.test(value) || (startsWithCommonWord(value) && !/^[[(]/.test(peek)))
    return false;
  // Words after `auth: ` are more often a logger's message than a value.
  const isMessage = field.link === ': ' && field.place !== 'list' && /^[a-z]+ /i.test(value);
  return !(isMessage && /^\w/.test(peek));
}
