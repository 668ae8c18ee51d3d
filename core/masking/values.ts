import { type Field, placeOf } from './field';
import type { NameKind } from './names';
import { readBracketed } from './nested';
import { QUOTE, readQuoted } from './quoted';
import { anyOf, anyWord, MASK, matchFrom, pattern, skip, type Span } from './scan';
import { AUTH_SCHEME, unquotedEnd } from './unquoted';
import { looksRandom, startsWithCommonWord } from './words';

/** What runtimes print between a name and the quote or bracket that opens its value. */
const TYPE_LABEL = pattern('y')`${anyOf([
  /(?:string|array|Map|Set|Uint8Array)\(\d{1,9}\) |object\([\w\\]{1,80}\)#\d{1,9} \(\d{1,9}\) /,
  /(?:Array|[\w\\]{1,80} Object)\r?\n {0,200}(?=\()|array (?=\()/,
  /\[Object: null prototype\] |(?:[A-Z][a-z]{1,20}){1,5} (?=\{)/,
  /\[\](?:string|byte|uint8)|map(?=\[)|\(string\) \(len=\d{1,9}\) /,
  /(?:Optional|Some|SecretStr|String|bytearray)\(b?(?=["'\\])|Optional(?=\[)|[bfru@](?=["'\\])/,
])}(?=[{[(]|${QUOTE})`;

const NOTHING = anyWord('null nil none undefined true false yes no nan');
const PLACEHOLDER = anyWord('redacted filtered hidden masked empty missing nil null array object');
/** Values that say that there is no secret, or that it is hidden already. */
const NO_SECRET = pattern('iy')`${anyOf([
  pattern()`(?:${NOTHING}|bool\(\w{4,5}\)|\*{3,80})(?=[,;]?(?:\s|$)|[)\]}"'\\]|[,;&]["'\\\w]{1,40}[:=])`,
  pattern()`["']?[[<]${PLACEHOLDER}[\]>]|["']\*{3,80}["']|\[(?:Function|Getter|Circular|object Object)`,
  /[,;)\]}]{1,8}(?:\s|$)|&\w{1,40}=|\\{0,7}["'][,)\]}]{0,8}(?:[\r\n](?!\n )|$)|\\{1,8}[rn]/,
])}`;

/** A traceback quotes source lines, where `token = …` is followed by code and not by a value. */
const EXPRESSION =
  /^(?:await |new |[A-Za-z_$.>:-]+(?:\(\)|[([]["'$]|\([a-z_.]+[,)])|(?:process|os|self|this|req|request|context|config|settings)\.[A-Za-z_])/;
const COUNT_OR_PATH =
  /^(?:\d[\d.,]{0,6}(?![\w-])|\/[a-z]+(?:[/\s"',\\]|$)|\{\s*["']?\w+["']?: ?\d+\b)/;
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

/**
 * The secret that starts at `index`, or null if what stands there is harmless. That is decided on
 * a short peek, so whatever is read at length is also hidden, and no text is read twice.
 */
export function readValue(text: string, index: number, field: Field): Span | null {
  const start = skip(TYPE_LABEL, text, index);
  const peek = text.slice(start, start + PEEK_LENGTH);
  if (peek.startsWith(MASK) || matchFrom(NO_SECRET, text, start)) return null;
  if (field.link.includes('=') && EXPRESSION.test(peek) && !hasRandomWord(peek)) return null;
  if (!IS_SECRET[field.kind](peek, field)) return null;

  // In `password=%27…` the quote is the password's own first character.
  const quoted = field.link === '=' && peek.startsWith('%') ? null : readQuoted(text, start);
  if (quoted) return quoted;
  const bracketed = readBracketed(text, start);
  // A password may merely start with a bracket: `(a)b1`.
  if (bracketed && /^[\s,;)\]}>"'\\]?$/.test(text.charAt(bracketed.after))) return bracketed;
  return { start, end: unquotedEnd(text, bracketed?.after ?? start, field) };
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
  if (COUNT_OR_PATH.test(value) || (startsWithCommonWord(value) && !/^[[(]/.test(peek)))
    return false;
  // Words after `auth: ` are more often a logger's message than a value.
  const isMessage = field.link === ': ' && placeOf(field) !== 'list' && /^[a-z]+ /i.test(value);
  return !(isMessage && /^\w/.test(peek));
}
