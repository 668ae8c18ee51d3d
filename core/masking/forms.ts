import type { Field } from './field';
import { kindOfName } from './names';
import { readElement, readIndented } from './nested';
import { QUOTE } from './quoted';
import { lookBack, matchFrom, pattern, type Span } from './scan';
import { content, isSentence, readValue } from './values';
import { looksRandom, startsWithCommonWord } from './words';

type Reader = (text: string, index: number, field: Field) => Span | null;

/** One way in which programs print a name with its value. */
interface Form {
  /** Sticky: what must follow the name. The value starts where this ends. */
  link: RegExp;
  /** What the line must end with before the name. */
  lead?: RegExp;
  name?: RegExp;
  read: Reader;
}

const GAP = /[ \t\u00a0]{0,80}/;
/** What closes a name: `"name"`, `['name']`, and PHP's `[name:Class:private]`. */
const NAME_END = pattern()`(?:\[\d{0,4}\])?${QUOTE}{0,2}(?:(?::"?[\w\\]{1,80}"?)?:(?:private|protected))?(?:\)?\]|%5D)?`;
const ASSIGN = /=>|:=|=(?!=(?:[=\s]|["']\W|$))|:(?!:|\/\/)|：|%(?:25)?3[ADad]\+?|\\u003[dD]|=&gt;/;
const VALUE_LABEL = pattern()`(?:- |[:@[])?${QUOTE}?(?:[Vv]alues?|VALUE|val)${QUOTE}?\]?${GAP}${ASSIGN}\s{0,80}`;
const NEW_LINE = /\r?\n|(?:\\{1,8}r)?\\{1,8}n/;
const BARE_PAIR = /, (?=[^\s,"'][^,\r\n)\]]{0,400}[)\]])/;
const NEXT_IN_LIST = pattern('y')`${QUOTE},\s{0,80}(?=${QUOTE}(?![^"'\r\n]{1,80}["'] ?[:=]))`;
const END_OF_PART = pattern('g')`${NEW_LINE}(?:--|$)`;
const FIELD_NAME = /^(?:x|content|accept|user|cache|if|access)[_-]?[a-z_-]*["'\\)\]]/i;

/** Where the form alone proves little, the name must be sure and the value must look the part. */
const readIfRandom: Reader = (text, index, field) =>
  field.kind === 'secret' ? readValue(text, index, { ...field, kind: 'possible' }) : null;

/** `['password', 'email']` lists two names, and `['password', 'hunter']` gives one its value. */
const readUnlessName: Reader = (text, index, field) => {
  const value = content(text.slice(index, index + 80));
  const word = /^[A-Za-z_-]*(?=["'\\)\]])/.exec(value)?.[0];
  const isName = word && (startsWithCommonWord(word) || FIELD_NAME.test(value) || kindOfName(word));
  return isName && !looksRandom(value) ? null : readValue(text, index, field);
};

const readUnlessWord: Reader = (text, index, field) =>
  isSentence(text.slice(index, index + 80)) ? null : readValue(text, index, field);

const readFolded: Reader = (text, index, field) => {
  const value = readValue(text, index, field);
  return value && { ...(readIndented(text, value.end, field.lead.length) ?? value), start: index };
};

const VALUE_BEFORE_NAME =
  /(?<=value["']?: ?(["'][^\n]{1,1024}?["'],\s{0,80}["']?(?:name|key)["']?: ?["'][\w.-]{1,80}["']))/y;

const readBackwards: Reader = (text, index, field) => {
  const { length } = lookBack(VALUE_BEFORE_NAME, text, index);
  const value = length > 0 ? readValue(text, index - length, field) : null;
  // With a brace between them, the value is another object's.
  return value && !text.slice(value.end, index).includes('{') ? value : null;
};

const readContent =
  (read: (text: string, index: number) => Span): Reader =>
  (text, index, { kind }) =>
    kind === 'secret' || (kind !== 'generic' && looksRandom(text.slice(index, index + 80)))
      ? read(text, index)
      : null;

/** The first form that fits decides. */
export const FORMS: Form[] = [
  // { name: 'token', value: … } and <input name="token" type="text" value=…>
  {
    link: pattern('y')`${QUOTE}?(?: \w{1,20}="[^"]{0,80}"){0,4}[,;]?\s{0,80}${VALUE_LABEL}`,
    lead: /(?:[:=>] ?|["']|u0022)$/,
    read: readValue,
  },
  // { value: …, name: 'token' }
  { link: /["'](?=\s{0,80}\})/y, read: readBackwards },
  // <name>token</name><value>…</value>
  { link: /<\/[\w:]{1,40}>\s{0,80}<(?:value|string)>/iy, read: readContent(readElement) },
  // <token>…</token> and <entry key="token">…</entry>
  {
    link: /(?:\\?["'])?(?: [^<>\r\n]{0,200}[^/<>])?>/y,
    lead: /<(?:[\w-]+:)?$|<[\w:]+ (?:name|key)=\\?["']$/,
    read: readContent(readElement),
  },
  // A part of a multipart form
  {
    link: pattern('y')`${QUOTE}(?:${NEW_LINE}Content-[^\r\n\\]{1,80}){0,3}${NEW_LINE}{2}`,
    lead: /; name=\\*"$/,
    read: readContent((text, start) => ({
      start,
      end: matchFrom(END_OF_PART, text, start)?.index ?? text.length,
    })),
  },
  // YAML's block scalars, lists and maps
  {
    link: /:(?: (?:!{1,2}binary )?[|>][+\d-]{0,2})? {0,8}(?=\r?\n[ \t-])/y,
    lead: /^[ \t]*(?:- )?:?$/,
    read: (text, index, { kind, lead }) =>
      kind === 'secret' || kind === 'likely'
        ? readIndented(text, index, lead.replace(':', '').length)
        : null,
  },
  // A YAML value that is folded over several lines
  {
    link: /: (?=\w[^\r\n]{60,200}\n)/y,
    lead: /^ *$/,
    name: /pass|secret/i,
    read: readFolded,
  },
  // A value on the next line, as var_dump prints it
  {
    link: pattern('y')`(?=["'])${NAME_END}${GAP}${ASSIGN}${GAP}\r?\n\s{0,200}`,
    read: readValue,
  },
  { link: /: ?\r?\n {0,80}(?=["']?[\w+/.-]{8,512}={0,2}["']?,?(?:[\r\n]|$))/y, read: readIfRandom },
  // token: …, "token": …, token=…, [token] => …
  { link: pattern('y')`${NAME_END}${GAP}${ASSIGN}${GAP}`, read: readValue },
  // PHP's serialize, and a comparison in a quoted source line
  { link: pattern('y')`${QUOTE};s:\d{1,9}:|${NAME_END} [=!]==? (?=["'])`, read: readUnlessName },
  // --token … and ['--token', '…']
  { link: pattern('y')` {1,8}(?![\s<-])|${QUOTE}, ?(?=${QUOTE}[^-])`, name: /^-/, read: readValue },
  // ('token', '…') and [token, …]
  {
    link: pattern(
      'y',
    )`${QUOTE},\s{0,80}(?=\[|b?${QUOTE}(?![A-Za-z_-]{1,40}${QUOTE},))|${BARE_PAIR}`,
    lead: /(?:[[({] ?|^\s*(?=b?["']))(?:b?\\*["'])?$/,
    read: readUnlessName,
  },
  // A flat list of names and values, as in Node's rawHeaders
  { link: NEXT_IN_LIST, name: /^x-|(?:cookie|authorization|api-key)$/i, read: readUnlessName },
  { link: NEXT_IN_LIST, read: readIfRandom },
  // SQL's PASSWORD '…', and sentences like it
  { link: / (?=["'][^\s"'])/y, name: /^(?:password|api key)$/i, read: readValue },
  // Bearer …
  {
    link: /(?: {1,8}|%20|\+)(?=["']?[\w+/~-])(?![a-z]{1,5}\b(?![.+/~-]\w))/iy,
    name: /^bearer$/i,
    read: readUnlessWord,
  },
  // "Authorization header: …"
  {
    link: /(?: (?:header|value|provided|received|used|is|was)){1,2}: /y,
    read: readUnlessWord,
  },
  // setToken('…'), "with token …", and the cells of a table
  {
    link: /\((?=\\?["'])|["'`]?(?: for [^\s:]{1,60}(?: [^\s:]{1,60})?:| is| was| set to| {0,80}(?:[|│]|->))?[ \t]{1,80}/y,
    read: readIfRandom,
  },
];
