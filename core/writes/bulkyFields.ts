import { stringifyJson } from '../json';
import type { JsonObject } from '../model';

/** A text box lays out all that it holds, which takes seconds for a megabyte. */
const LONGEST_FIRST_DRAFT = 50_000;

export interface LeftOutField {
  key: string;
  /** In characters of JSON. */
  length: number;
}

interface FirstDraft {
  text: string;
  /** The largest fields, as many as had to go for the text to be short enough. */
  leftOut: LeftOutField[];
}

export function firstDraft(data: JsonObject): FirstDraft {
  const smallestFirst = Object.entries(data)
    .map(([key, value]) => ({ key, length: stringifyJson(value, 2).length }))
    .sort((a, b) => a.length - b.length);
  let total = 0;
  const leftOut = smallestFirst.filter(({ length }) => (total += length) > LONGEST_FIRST_DRAFT);
  const shown = { ...data };
  for (const { key } of leftOut) delete shown[key];
  return { text: stringifyJson(shown, 2), leftOut };
}

/** Puts a field at the head of the text, and keeps what was typed as it is, mistakes included. */
export function withFieldInDraft(text: string, data: JsonObject, key: string): string {
  const member = stringifyJson({ [key]: data[key] ?? null }, 2).slice('{'.length, -'\n}'.length);
  const [opening = ''] = /^\s*\{/.exec(text) ?? [];
  const rest = text.slice(opening.length);
  return opening + member + (/^\s*\}/.test(rest) ? '\n' : ',') + rest;
}
