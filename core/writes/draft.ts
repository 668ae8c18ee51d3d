import { parse as parseNamingPosition } from 'lossless-json';
import { parseJson } from '../json';
import type { Collection, Field, JsonObject, JsonValue, StoredDocument } from '../model';
import { fieldNamed, fieldsToSend, isJsonObject, isOperator, itemsOf } from './values';

type DraftMistake =
  | { kind: 'syntax'; line: number; detail: string }
  | { kind: 'curlyQuote'; line: number }
  | { kind: 'notAnObject' | 'tooLarge' }
  | { kind: 'removed' | 'system' | 'operator' | 'notAnId' | 'notIds'; key: string };

type Draft =
  { changed: JsonObject; mistake?: undefined } | { changed?: undefined; mistake: DraftMistake };

/** The fields that the edited text changes, or the first reason why it cannot be saved. */
export function readDraft(
  text: string,
  opened: StoredDocument,
  collection: Collection,
  leftOut: readonly string[] = [],
): Draft {
  let typed: JsonValue;
  try {
    // Unlike the engine's parser, this one refuses a key that is given two values.
    parseNamingPosition(text);
    typed = parseJson(text);
  } catch (error) {
    return { mistake: error instanceof SyntaxError ? locate(error, text) : { kind: 'tooLarge' } };
  }
  if (!isJsonObject(typed)) return { mistake: { kind: 'notAnObject' } };

  const removed = Object.keys(opened.data).find(
    (key) => !Object.hasOwn(typed, key) && !leftOut.includes(key),
  );
  if (removed !== undefined) return { mistake: { kind: 'removed', key: removed } };

  const changed = fieldsToSend(collection, typed, {
    ...opened.data,
    $id: opened.id,
    $createdAt: opened.createdAt,
    $updatedAt: opened.updatedAt,
    $permissions: opened.permissions,
  });
  for (const [key, value] of Object.entries(changed)) {
    const kind = key.startsWith('$') ? 'system' : valueMistake(fieldNamed(collection, key), value);
    if (kind) return { mistake: { kind, key } };
  }
  return { changed };
}

function valueMistake(
  field: Field | undefined,
  value: JsonValue,
): 'operator' | 'notAnId' | 'notIds' | null {
  if (!field?.relation) return isOperator(value) ? 'operator' : null;
  // A nested document would be written over the related one.
  const { toMany } = field.relation;
  const holdsIds = itemsOf(value).every((item) => typeof item === 'string');
  if (holdsIds && Array.isArray(value) === toMany) return null;
  return toMany ? 'notIds' : 'notAnId';
}

function locate({ message }: SyntaxError, text: string): DraftMistake {
  const [, detail = message, position = text.length] =
    /^([^]*) at position (\d+)$/.exec(message) ?? [];
  const read = text.slice(0, Number(position));
  // A missing or spare comma shows only at the next token, which is often a line further down.
  const blamesComma = /^Comma|expected but got '[\]}]'/.test(detail);
  const line = (blamesComma ? read.trimEnd() : read).split('\n').length;
  const unclosed = detail.includes("'\n'");
  const suspect = unclosed ? read.slice(read.lastIndexOf('"')) : text.charAt(read.length);
  if (/[“”„‘’]/.test(suspect)) return { kind: 'curlyQuote', line };
  return { kind: 'syntax', line, detail: detail.replace('\n', '\\n') };
}
