import { stringifyJson } from '../json';
import type { Collection, Field, JsonObject, JsonValue, StoredDocument } from '../model';

/** SQL engines give a float back with this many digits. */
const FLOAT_DIGITS = 14;

const OPERATOR_METHOD =
  /^(increment|decrement|modulo|power|multiply|divide|toggle|(array|string|date)[A-Z]\w+)$/;

export function fieldNamed({ fields }: Collection, key: string): Field | undefined {
  return fields.find((field) => field.key === key);
}

export function isJsonObject(value: JsonValue): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function itemsOf(value: JsonValue | undefined): JsonValue[] {
  if (value === null || value === undefined) return [];
  return Array.isArray(value) ? value : [value];
}

/** The order of related IDs means nothing, and a server does not keep it. */
function sameValue(field: Field | undefined, a?: JsonValue, b?: JsonValue): boolean {
  if (a === undefined || b === undefined || a === b) return a === b;
  const spell = (value: JsonValue): string =>
    stringifyJson(field?.relation && Array.isArray(value) ? [...value].sort() : value);
  return spell(a) === spell(b);
}

export function withFloatRounded(field: Field | undefined, value: JsonValue): JsonValue {
  const isFigure = typeof value === 'number' || typeof value === 'bigint';
  if (field?.type !== 'float' || !isFigure) return value;
  return Number(Number(value).toPrecision(FLOAT_DIGITS));
}

/** As `sameValue`, but blind to the digits that a write's reply has and a read lacks. */
export function readsSame(field: Field | undefined, a?: JsonValue, b?: JsonValue): boolean {
  return sameValue(field, withFloatRounded(field, a ?? null), withFloatRounded(field, b ?? null));
}

/** The keys of `wanted` under which `actual` holds something else. */
export function differingKeys(
  collection: Collection,
  wanted: JsonObject,
  actual: JsonObject,
): string[] {
  return Object.keys(wanted).filter(
    (key) => !readsSame(fieldNamed(collection, key), wanted[key], actual[key]),
  );
}

/** The part of `wanted` that a write would have to send. */
export function fieldsToSend(
  collection: Collection,
  wanted: JsonObject,
  actual: JsonObject,
): JsonObject {
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([key, value]) =>
        !Object.hasOwn(actual, key) || !sameValue(fieldNamed(collection, key), value, actual[key]),
    ),
  );
}

/** Content counts too: links change without the update time, and any writer can rewind that. */
export function hasChanged(
  collection: Collection,
  earlier: StoredDocument | null,
  later: StoredDocument | null,
): boolean {
  if (!earlier || !later) return earlier !== later;
  return (
    earlier.updatedAt !== later.updatedAt ||
    differingKeys(collection, earlier.data, later.data).length > 0
  );
}

/** From 1.8.1 an update runs such a value, even inside a string, instead of storing it. */
export function isOperator(value: JsonValue): boolean {
  if (typeof value === 'string' && /^\s*\{/.test(value)) {
    try {
      return isOperator(JSON.parse(value));
    } catch {
      return false;
    }
  }
  return (
    isJsonObject(value) && typeof value.method === 'string' && OPERATOR_METHOD.test(value.method)
  );
}
