import type { Field } from './field';
import { content, hasRandomWord, isSentence, peekAt } from './harmless';
import { kindOfName } from './names';
import { readElement, readIndented } from './nested';
import { endOf, lookBack, matchFrom, type Span } from './scan';
import { readValue } from './values';
import { looksRandom, startsWithCommonWord } from './words';

/** Gives the secret that starts at `index`, or null if there is none. */
export type Reader = (text: string, index: number, field: Field) => Span | null;

/** Where the form alone proves little, the name must be sure and the value must look the part. */
export const readIfRandom: Reader = (text, index, field) =>
  field.kind === 'secret' ? readValue(text, index, { ...field, kind: 'possible' }) : null;

export const readIfLineHasRandom: Reader = (text, index, field) =>
  hasRandomWord(peekAt(text, index)) ? readValue(text, index, field) : null;

const HEADER_OR_FIELD =
  /^(?:x|content|accept|user|cache|if|access)(?:[_-]|name$|id$)|^(?:token_type|expires_in)$/i;

/** `['password', 'email']` lists two names, and `['password', 'hunter']` gives one its value. */
export const readUnlessName: Reader = (text, index, field) => {
  const word = /^[A-Za-z_-]+(?=["'\\)\]])/.exec(content(peekAt(text, index)))?.[0];
  const isName =
    word && (startsWithCommonWord(word) || HEADER_OR_FIELD.test(word) || kindOfName(word));
  return isName && !looksRandom(word) ? null : readValue(text, index, field);
};

export const readUnlessSentence: Reader = (text, index, field) =>
  isSentence(peekAt(text, index)) ? null : readValue(text, index, field);

const INDENT = /(?<=^([ \t-]{0,202}):?)/my;

export const readBlock: Reader = (text, index, { kind, start }) =>
  kind === 'secret' || kind === 'likely'
    ? readIndented(text, index, lookBack(INDENT, text, start).length)
    : null;

const ESCAPED_BLOCK = /(\\{1,8}n {1,200})(?:\1|\\{1,8}[^\\n]|[^"\\\r\n]+)*/y;

/** A YAML block inside a string goes on while its lines start like the first. */
export const readEscapedBlock: Reader = (text, index, { kind }) => {
  const block = kind === 'secret' ? matchFrom(ESCAPED_BLOCK, text, index) : null;
  return block?.[1] ? { start: index + block[1].length, end: endOf(block) } : null;
};

/** The `value` field of an object ends as any field does, whatever the object is called. */
export const readMember: Reader = (text, index, field) =>
  readValue(text, index, { ...field, name: 'value', link: ':', place: 'list' });

export const readCookieInSentence: Reader = (text, index, field) =>
  readIfRandom(text, index, { ...field, name: 'value', link: '=', place: 'prose' });

export const readFolded: Reader = (text, index, field) => {
  const value = readValue(text, index, field);
  if (!value) return null;
  const indent = lookBack(INDENT, text, field.start).length;
  const rest = readIndented(text, value.end + Number(text[value.end] === ';'), indent);
  return { start: value.start, end: (rest ?? value).end };
};

const QUOTE_AT_LINE_END = /"$/gm;

/** A value, and its copy at the end of the next line. */
export const readRepeated: Reader = (text, index, field) => {
  const value = readValue(text, index, field);
  if (!value) return null;
  return {
    start: value.start,
    end: matchFrom(QUOTE_AT_LINE_END, text, value.end)?.index ?? text.length,
  };
};

const VALUE_THEN_NAME =
  /(?<=value["']?: ?(["'][^\n]{1,1024}?["'],\s{0,80}["']?(?:name|key)["']?: ?["'][\w.-]{1,80}["']))/y;

export const readBackwards: Reader = (text, index, field) => {
  const { length } = lookBack(VALUE_THEN_NAME, text, index);
  const value = length > 0 ? readValue(text, index - length, field) : null;
  // With a brace between them, the value is another object's.
  return value && !text.slice(value.end, index).includes('{') ? value : null;
};

const DUPLICATE_ENTRY = /(?<=Duplicate entry ('[^\n]{1,256}?' for key '))/y;

export const readDuplicateEntry: Reader = (text, _index, field) => {
  const { length } = lookBack(DUPLICATE_ENTRY, text, field.start);
  return length > 0 ? readValue(text, field.start - length, field) : null;
};

function holdsSecret(text: string, index: number, { kind }: Field): boolean {
  return kind === 'secret' || (kind !== 'generic' && looksRandom(peekAt(text, index)));
}

export const readXml: Reader = (text, index, field) =>
  holdsSecret(text, index, field) ? readElement(text, index) : null;

/** Reads up to where the global pattern `end` next matches. */
export function readUntil(end: RegExp): Reader {
  return (text, start, field) =>
    holdsSecret(text, start, field)
      ? { start, end: matchFrom(end, text, start)?.index ?? text.length }
      : null;
}
