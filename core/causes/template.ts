import { anyOf, anyWord, MASK, pattern } from '../masking/scan';
import { looksRandom } from '../masking/words';

const BLANK = '#';

/** Parts of a message that change from run to run, in the order in which they are blanked. */
const VARYING: [RegExp, string][] = [
  [new RegExp(MASK, 'g'), BLANK],
  // An address keeps its host and path.
  [/(\/[^\s?"']{0,200})\?[^\s"')]*/g, '$1'],
  [/[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g, BLANK],
  [/(?<![\w:])\[?(?:[\da-f]{0,4}:){2,7}[\da-f][\d.a-f]*\]?(?!\w)/gi, '0'],
  [/\b(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? (?:\d+ )?)?[A-Z][a-z]{2} +(?=\d\d?,? \d|\d{4} \d)/g, ''],
  [/\b(tmp|temp|uploads?|downloads?)\/[^\s"':)]+/g, `$1/${BLANK}`],
  // Ruby prints the whole receiver, Postgres the offending value, and JSON.parse its input.
  [/#<([A-Z]\w*).*>/g, '$1'],
  [/ for [[{"].*:(?=[A-Z]\w*)/g, ' for '],
  [/\)=\([^)]*\)/g, ')'],
  [/Unexpected token .*(?= is not valid JSON| in JSON)/g, 'Unexpected token'],
  [/([Ii]nvalid [\w ]{0,24}(?:string|value|input): ).*/g, `$1${BLANK}`],
];

const QUOTED = /(?<!\w)(?:"[^"]*"|'[^']*'|`[^`']*[`'])(?!\w)/g;
/** Quotes after these words hold data. Elsewhere they hold a name from the code. */
const BEFORE_DATA = pattern('i')`(?:(?<!val)id|\b${anyWord(`
  data text value input string literal entry parsing parse convert got received given user username customer
  account order invoice product item sku coupon slug title email document row date number
`)}) $`;
const BEFORE_NAME = pattern('i')`${anyWord(`
  error exception attribute argument arguments column field key property variable module scope
  found schema message msg err reason type code status level
`)}"? ?[:=] ?$`;
const AFTER_DATA = /^ (?:is not (?:a valid|in list)|does not (?:match|appear)|could not be parsed)/;
const AFTER_LABEL = /[:=]>? ?$/;

/** Numbers that name a fault instead of measuring it: an HTTP status, an errno, an SQL state. */
const FAULT_CODE = anyOf([
  pattern()`\b${anyWord(`
    status statuscode status_code code errno error error.number http(?:/[\\d.]+)? sqlstate signal
  `)}["':= []{1,4}-?(?:\d{1,5}|\d\d[a-z\d]{3})(?![\w-]|\.\d)`,
  /(?:returned|responded|answered|got|with|error: \(?) ?[45]\d\d(?![\w.-]| (?:bytes|rows|items|ms))/,
  /\b[45]\d\d (?:client|server|bad|unauth|forbid|not found|conflict|unproc|too many|internal|service|gateway)/,
]);
const CODE_OR_WORD = pattern('gi')`(${FAULT_CODE})|[\w-]+`;
const RUN_OF_BLANKS =
  /[$€£+]?#(?:[\s.,:/+#]*#)?(?: ?(?:[kmg]i?b|bytes?|ms|(?:milli)?seconds?)\b)?/gi;

/** A message with all that varies between runs blanked: IDs, times, amounts, addresses and input. */
export function templateOf(message: string): string {
  return VARYING.reduce((text, [search, blank]) => text.replace(search, blank), message)
    .replace(QUOTED, (quoted, index: number, text: string) =>
      holdsData(text.slice(0, index).slice(-24), text.slice(index + quoted.length))
        ? BLANK
        : quoted,
    )
    .replace(CODE_OR_WORD, (word, code?: string) =>
      !code && (/\d/.test(word) || looksRandom(word)) ? BLANK : word,
    )
    .replace(RUN_OF_BLANKS, BLANK)
    .replace(/(# [a-z]+)s\b/g, '$1')
    .replace(/\s+/g, ' ');
}

function holdsData(before: string, after: string): boolean {
  if (AFTER_DATA.test(after)) return true;
  return AFTER_LABEL.test(before) ? !BEFORE_NAME.test(before) : BEFORE_DATA.test(before);
}
