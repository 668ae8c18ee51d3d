import { anyOf, anyWord, pattern } from '../masking/scan';
import { wordsOf } from '../masking/words';

const HTTP_FAILURE = /40\d|41[0-5]|42[2-9]|50[0-4]|52\d/;
const COUNTED = / (?:ms|[a-z]{2,20}[^\Wsu]s|row|item|error|record|file|validation|of)\b/;

/** Numbers that name a fault instead of measuring it: an HTTP status, an errno, an SQL state. */
export const FAULT_CODE = anyOf([
  pattern()`\b${anyWord(`
    status statuscode status_code code errno error.number http(?:/[\\d.]+)? sqlstate signal
  `)}["':= []{1,4}-?(?:\d{1,5}|\d\d[a-z\d]{3}|[a-z]\d{4})(?![\w-]|\.\d)`,
  pattern()`\berror["':= []{1,4}-?\d{1,5}(?![\w-]|\.\d|${COUNTED})`,
  pattern()`${anyWord(`
    returned responded answered replied got with failed: error: ->
  `)} \(?${HTTP_FAILURE}(?![\w-]|\.\d|${COUNTED})`,
  pattern()`(?:failed|error) \(${HTTP_FAILURE}\)`,
  /\b[45]\d\d (?:client|server|bad|unauth|forbid|not found|conflict|unproc|too many|internal|service|gateway)/,
]);

/** Names from the code whose digits count nothing: `boto3`, `address2`, `int64`. */
export const NAME_WITH_DIGITS = anyOf([
  pattern()`\b${anyWord(`
    named module package reading attribute property column field method keyerror
  `)}:? ["'\x60][a-z_-]+\d[a-z_]{0,20}["']`,
  /\b(?:u?int|float|base|sha|utf-?)(?:8|16|32|64|256|512)\b/,
  /\b[a-z]+\d is not (?:defined|a function)/,
]);

const ENVIRONMENT_VARIABLE = /^(?:[A-Z]+\d?_)+[A-Z]{2,}$/;
const PREFIXED_ID = /^[a-z]{2,5}_(?=[a-z]*[A-Z])[A-Za-z]{14,}$/;
const PRONOUNCEABLE = /^(?=.*[aeiouyAEIOUY])(?!.*[^aeiouyAEIOUY]{5})[A-Za-z][a-z]+$/;
const ABBREVIATION = pattern(
  'i',
)`^${anyWord('id ip io db api ur[il] sql json https? html xml pdf csv sms jwt')}$`;

/** A number, or an ID: a word with digits, or one whose case changes where no name's would. */
export function isVarying(word: string): boolean {
  if (ENVIRONMENT_VARIABLE.test(word)) return false;
  if (/\d/.test(word) || PREFIXED_ID.test(word)) return true;
  if (word.length < 8 || !/[a-z][A-Z]/.test(word)) return false;
  const parts = wordsOf(word);
  const unreadable = parts.filter(
    (part) => !PRONOUNCEABLE.test(part) && !ABBREVIATION.test(part),
  ).length;
  return unreadable > (word.length / parts.length < 3.5 ? 0 : 1);
}
