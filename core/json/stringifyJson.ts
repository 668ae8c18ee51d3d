import { type NumberStringifier, stringify } from 'lossless-json';
import type { JsonValue } from '../model';

/** Written out in digits, a float such as 1e20 would be read back as an integer. */
const largeFloats: NumberStringifier = {
  test: (value) => Number.isInteger(value) && !Number.isSafeInteger(value),
  stringify: (value) => Number(value).toExponential(),
};

/** The inverse of parseJson: a bigint is written as its bare digits. */
export function stringifyJson(value: JsonValue, indent?: number): string {
  return stringify(value, undefined, indent, [largeFloats]) ?? 'null';
}
