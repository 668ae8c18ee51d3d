import { type NumberStringifier, stringify } from 'lossless-json';
import type { JsonValue } from '../model';
import { isPlainJson } from './plainJson';

/** Written out in digits, a float such as 1e20 would be read back as an integer. */
const largeFloats: NumberStringifier = {
  test: (value) => Number.isInteger(value) && !Number.isSafeInteger(value),
  stringify: (value) => Number(value).toExponential(),
};

/** The inverse of parseJson: a bigint is written as its bare digits. */
export function stringifyJson(value: JsonValue, indent?: number): string {
  const text = isPlainJson(value)
    ? JSON.stringify(value, undefined, indent)
    : stringify(value, undefined, indent, [largeFloats]);
  return text ?? 'null';
}
