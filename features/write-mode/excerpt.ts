import { type JsonValue, stringifyJson } from '@midwatch/core';

const SHOWN_CHARS = 160;
const LEAD_IN_CHARS = 40;

/** A value's JSON, cut to fit. A long one starts just before it first differs from `other`. */
export function excerpt(value: JsonValue, other: JsonValue = null): string {
  const text = stringifyJson(value);
  if (text.length <= SHOWN_CHARS) return text;

  const otherText = stringifyJson(other);
  let shared = 0;
  while (shared < text.length && text[shared] === otherText[shared]) shared += 1;
  const start = Math.max(0, shared - LEAD_IN_CHARS);
  const end = start + SHOWN_CHARS;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}
