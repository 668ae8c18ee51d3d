import type { Field } from './field';
import { anyOf, endOf, matchFrom, pattern, skip } from './scan';
import { looksRandom, startsWithCommonWord } from './words';

export const AUTH_SCHEME =
  /(?:(?:bearer|basic|token|bot|jwt|key|api-?key|negotiate|ntlm) {1,8}){1,4}/iy;

const BLANK = /[ \t]/;
const LINE_BREAK = /[,;]?(?:[\r\n]|$)|\\{1,8}r\\{1,8}n|\\{1,8}n(?=[\w-]{1,40}[:=])/;
const END_OF_CONTAINER = /,\w{1,40}:|\\{1,8}[rn]|[ /]?["'`)\]}>\\]{1,12}(?:[\s,;]|\.?$)|<\//;
const NAME = /[A-Za-z_$][\w.-]{0,40}/;
const LABEL = pattern()`["'\\:@]{0,9}${NAME}(?:[ %[]\w{1,20}){0,2}["'\\\]]{0,9}`;
const SPACED_FIELD = pattern()`[ \t]@?${NAME}=[^=\s]| [|│]| \[${NAME}\] =>`;
const LISTED_FIELD = pattern()`(?:[,;] |,(?=["'\\]))${LABEL} ?[:=]`;
const NEXT_FIELD = anyOf([
  LISTED_FIELD,
  pattern()`[,;&|]${LABEL}=`,
  SPACED_FIELD,
  // Go prints its fields with nothing but a space between them.
  pattern()` ${NAME}:[^\s/]`,
]);
/** What an end captures is read over, not stopped at: the quotes of `nonce="…"` close nothing. */
const QUOTED_PARAMETER = /(=\\{0,7}"[\w/][^"\r\n]{0,1024}")/;
const SHELL_QUOTING = /(\\[ ;&|()]|'\w[^'\r\n]{0,200}'|"\w[^"\r\n]{0,200}")/;
const NEXT_VARIABLE = / [A-Z_]{1,40}=|[;&,][A-Z_]{3,40}=/;
/** Not one of the quotes in `'\''` or `'"'"'`, with which a shell spells a quote. */
const CLOSING_QUOTE = /(?<!['\\]|'"'?)\\{0,7}["'](?:[\s)\]}]|,[\s"'\\]|$)/;
const AFTER_PARAMETERS = anyOf([
  QUOTED_PARAMETER,
  LINE_BREAK,
  END_OF_CONTAINER,
  pattern()`, ${NAME}: |(?<![;,])${SPACED_FIELD}`,
]);

const ENDS = {
  query: /[\s&"<>]|\\{1,15}["'rnu]|[')\]},]{1,8}(?:\s|$)/g,
  encodedQuery: /[\s&"'<>\\]|%(?:25)?26/g,
  variable: anyOf([LINE_BREAK, NEXT_VARIABLE, BLANK], 'g'),
  quotedVariable: anyOf([LINE_BREAK, NEXT_VARIABLE, CLOSING_QUOTE, / --\w|\\{1,8}n/], 'g'),
  variableInCommand: anyOf([SHELL_QUOTING, LINE_BREAK, END_OF_CONTAINER, NEXT_FIELD, BLANK], 'g'),
  header: anyOf([LINE_BREAK, LISTED_FIELD, SPACED_FIELD, BLANK], 'g'),
  line: anyOf([LINE_BREAK, NEXT_FIELD, BLANK], 'g'),
  inline: anyOf([LINE_BREAK, END_OF_CONTAINER, NEXT_FIELD, BLANK], 'g'),
  parameterLine: anyOf([LINE_BREAK], 'g'),
  parameters: anyOf([AFTER_PARAMETERS], 'g'),
  cookiesInMap: anyOf([AFTER_PARAMETERS, pattern()`, ${NAME}=`], 'g'),
};

const VARIABLE_OR_FLAG = /^[A-Z\d_]+$|^--/;
const MAY_BE_PHRASE = /pass|pwd|secret/i;
const SCHEME_WITH_PARAMETERS = /(?!bearer|basic)[a-z][\w-]{0,30} (?=\w{1,30}=[^=\s,])/iy;

/** Where a value that has no quotes round it ends. `from` is an index inside it. */
export function unquotedEnd(text: string, from: number, field: Field): number {
  const parameters = /authori/i.test(field.name) ? skip(SCHEME_WITH_PARAMETERS, text, from) : from;
  const ends = endsFor(text, field, parameters > from);
  const scheme = MAY_BE_PHRASE.test(field.name) ? from : skip(AUTH_SCHEME, text, from);
  const start = parameters > from ? parameters : scheme;
  let isFirstWord = true;
  for (let end = matchFrom(ends, text, start); end; end = matchFrom(ends, text, endOf(end))) {
    if (end[1]) continue;
    if (ends === ENDS.query || (end[0] !== ' ' && end[0] !== '\t')) return end.index;
    if (isFirstWord && (start > from || isOneWord(text, start, end.index, field))) {
      return /[,;]/.test(text.charAt(end.index - 1)) ? end.index - 1 : end.index;
    }
    isFirstWord = false;
  }
  return text.length;
}

function endsFor(text: string, field: Field, hasParameters: boolean): RegExp {
  const { place } = field;
  const isAssigned = field.link === '=';
  if (field.link.includes('%')) return ENDS.encodedQuery;
  if (place === 'query' && isAssigned) return ENDS.query;
  if (hasParameters || /cookie/i.test(field.name)) {
    if (place === 'line') return ENDS.parameterLine;
    return isAssigned && !hasParameters ? ENDS.cookiesInMap : ENDS.parameters;
  }
  if (isAssigned && VARIABLE_OR_FLAG.test(field.name)) {
    // A shell quotes the name along with a value that holds separators: 'DB_PASSWORD=a, b=c'.
    if (/["']/.test(text.charAt(field.start - 1))) return ENDS.quotedVariable;
    if (place !== 'list') return place === 'line' ? ENDS.variable : ENDS.variableInCommand;
  }
  if (place !== 'line' || field.link.includes(',')) return ENDS.inline;
  return isAssigned ? ENDS.line : ENDS.header;
}

/** A password may be a phrase, so a space ends it only where the sentence plainly goes on. */
function isOneWord(text: string, start: number, blank: number, field: Field): boolean {
  if (field.name.startsWith('-') || !/[:=,]/.test(field.link)) return true;
  if (field.link === '=' && field.place === 'prose') return true;
  const rest = text.slice(blank + 1, blank + 24);
  const goesOn = startsWithCommonWord(rest) || /^(?:[^\w\s]|\d{3}\b|\w+(?: -|=))/.test(rest);
  const isRandom = looksRandom(text.slice(start, blank));
  // The first word after `Authorization` may be a scheme that is not known here.
  const needsBoth = MAY_BE_PHRASE.test(field.name) || /authori/i.test(field.name);
  return needsBoth ? isRandom && goesOn : isRandom || goesOn;
}
