import type { JsonValue } from '../model';

/** Appwrite nests related documents three deep, which takes under a dozen levels. */
export const MAX_JSON_DEPTH = 64;

/** Whether a value is within MAX_JSON_DEPTH, and has no figure that the engine's JSON would alter. */
export function isPlainJson(value: JsonValue, depth = 0): boolean {
  if (typeof value === 'number') return Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  if (typeof value !== 'object' || value === null) return typeof value !== 'bigint';
  const items = Array.isArray(value) ? value : Object.values(value);
  return depth < MAX_JSON_DEPTH && items.every((item) => isPlainJson(item, depth + 1));
}
