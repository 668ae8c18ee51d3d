import type { JsonValue } from '@midwatch/core';
import { z } from 'zod/v3';
import { wireTime } from '../protocol';
import type { AttributeSeed } from './seed';
import type { Row } from './store';

export const INT64_MAX = 9223372036854775807n;
const SQL_FLOAT_DIGITS = 14;

const FORMATS = {
  email: { schema: z.string().email(), name: 'email address' },
  url: { schema: z.string().url(), name: 'URL' },
  ip: { schema: z.string().ip(), name: 'IP address' },
};

export function isText(type: string): boolean {
  return /^(string|varchar|(medium|long)?text)$/.test(type);
}

export function isInteger(type: string): boolean {
  return type === 'integer' || type === 'bigint';
}

export function hasType(type: string, value: JsonValue): boolean {
  if (isText(type)) return typeof value === 'string';
  if (isInteger(type)) {
    return typeof value === 'bigint'
      ? value >= -INT64_MAX && value <= INT64_MAX
      : Number.isSafeInteger(value);
  }
  if (type === 'double') return typeof value === 'number' || typeof value === 'bigint';
  if (type === 'boolean') return typeof value === 'boolean';
  if (type === 'datetime') {
    return typeof value === 'string' && (value === '' || !Number.isNaN(parseTime(value)));
  }
  return Array.isArray(value);
}

/** A time with no zone is UTC, and an empty one is now. */
function parseTime(text: string): number {
  if (text === '') return Date.now();
  if (!/^\d{4}-\d\d-\d\d/.test(text)) return NaN;
  return Date.parse(/[T ][\d:.]+$/.test(text) ? `${text.replace(' ', 'T')}Z` : text);
}

function itemProblem(attribute: AttributeSeed, value: JsonValue): string | null {
  const { type, format, elements, size = Infinity, min = -Infinity, max = Infinity } = attribute;
  if (!hasType(type, value)) return `has invalid type. Value must be a valid ${type}`;
  if (typeof value === 'string' && value.length > size) {
    return `has invalid type. Value must be a valid string and no longer than ${size} chars`;
  }
  if (Number(value) < min || Number(value) > max) {
    return `has invalid format. Value must be a valid range between ${min} and ${max}`;
  }
  if (elements && !elements.includes(String(value))) {
    return `has invalid format. Value must be one of (${elements.join(', ')})`;
  }
  if (format && format !== 'enum' && !FORMATS[format].schema.safeParse(value).success) {
    return `has invalid format. Value must be a valid ${FORMATS[format].name}`;
  }
  return null;
}

/** Why the server would refuse to store `value`, or null if it would not. */
export function valueProblem(attribute: AttributeSeed, value: JsonValue): string | null {
  const { key, required, array } = attribute;
  if (value === null) return required ? `Missing required attribute "${key}"` : null;
  const items = array ? value : [value];
  if (!Array.isArray(items)) return `Attribute "${key}" must be an array`;
  const problem = items.map((item) => itemProblem(attribute, item)).find(Boolean);
  return problem ? `Attribute "${key}" ${problem}` : null;
}

function mapItems(value: JsonValue, convert: (item: JsonValue) => JsonValue): JsonValue {
  if (value === null) return null;
  return Array.isArray(value) ? value.map(convert) : convert(value);
}

/** What a valid written value becomes: null is the default, and a time is in UTC. */
export function storedValue(attribute: AttributeSeed, value: JsonValue): JsonValue {
  if (value === null) return attribute.default ?? null;
  if (attribute.type !== 'datetime') return value;
  return mapItems(value, (item) => wireTime(parseTime(String(item))));
}

/** A seeded null stays null under a default, as in a document older than that default. */
export function valueOf(row: Row, attribute: AttributeSeed): JsonValue {
  const value = row.values[attribute.key];
  return value === undefined ? (attribute.default ?? null) : value;
}

export function asReadFromSql(attribute: AttributeSeed, value: JsonValue): JsonValue {
  if (attribute.type !== 'double' || typeof value !== 'number') return value;
  return Number(value.toPrecision(SQL_FLOAT_DIGITS));
}
