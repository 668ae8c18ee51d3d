import { anyWord, pattern } from '../masking/scan';

const NAME_LABEL = anyWord(`
  error exception attribute arguments? column field key property variable module scope found schema
  message msg err reason type code status level host option param(?:eter)? method function table
  CodingKeys.stringValue
`);
const DATA_LABEL = anyWord(`
  data text value input string literal entry parsing parse convert got received given user username
  customer account order invoice product item sku coupon slug title email document row date time
  number character case currency country city locale team tenant file
`);

const AFTER_DATA =
  /^ (?:is not (?:a valid|a number|in list)|does not (?:match|appear)|could not be parsed)/;
const ASSIGNMENT = /[:=]>? ?$/;
const ASSIGNS_NAME = pattern('i')`${NAME_LABEL}["']? ?[:=] ?$`;
const BEFORE_DATA = pattern(
  'i',
)`(?:(?<!val)id|\b${DATA_LABEL}|(?:unknown|invalid|unsupported|bad|no such) (?!${NAME_LABEL})\w+) $`;

/** Whether the quotes between two texts hold a run's input. If not, they hold a name from the code. */
export function holdsData(before: string, after: string): boolean {
  if (AFTER_DATA.test(after)) return true;
  return ASSIGNMENT.test(before) ? !ASSIGNS_NAME.test(before) : BEFORE_DATA.test(before);
}
