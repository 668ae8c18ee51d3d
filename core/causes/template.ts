import { anyWord, MASK, pattern } from '../masking/scan';
import { FAULT_CODE, isVarying, NAME_WITH_DIGITS } from './codes';
import { holdsData } from './quotes';

const BLANK = '#';

const MONTH = pattern()`${anyWord('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec')}(?:r?uary|ch|il|[ey]|ust|t?ember|ober)?`;
const RECORDS = anyWord(
  'users customers accounts orders products items posts files documents teams',
);
const UPLOAD = anyWord('png jpe?g gif webp heic svg pdf csv xlsx? docx? zip mp[34] mov');

/** Parts of a message that change from run to run, in order. */
const VARYING = {
  secret: new RegExp(MASK, 'g'),
  email: /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g,
  ipv6: /(?<![\w:])\[?(?:[\da-f]{0,4}:){2,7}[\da-f][\d.a-f]*\]?(?!\w)/gi,
  dayAndMonth: pattern(
    'g',
  )`\b(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]{0,6},? (?:\d+ )?)?${MONTH}(?= +\d)`,
  areaCode: /\(\d{3}\)(?= \d)/g,
  base64: /(?<![\w+/])[\w+/]{10,}={1,2}(?![^\s"',.)]|["']\w)/g,
  // An object that ends the message is its input, unless it tells of a fault itself.
  payload: /(?<=\w:? )\{(?=["'}])(?!.*(?:err|message|msg|reason|code|status|type|detail)).*\}$/gi,
  temporaryFile: /(?<=\b(?:tmp|temp|uploads?|downloads?|exports?)\/)[^\s"':)]+/g,
  recordInPath: pattern('g')`(?<=/${RECORDS}/)[\w.%@-]+`,
  uploadedFile: pattern('gi')`(?:(?<=["'])[\w ()-]+|(?<![^\s/"'(=])[^\s/"'(=]+)\.${UPLOAD}\b`,
};

/** Messages in which a runtime or a database repeats its input. */
const ECHOES = [
  /(?<=#<[A-Z]\w{0,80})\b.*>/g,
  /(?<= for )[[{"].*:(?=[A-Z]\w*)/g,
  /(?<=\)=)\([^)]*\)/g,
  /(?<=Unexpected token ).*(?= is not valid JSON| in JSON)/g,
  /(?<=unexpected token at |invalid [\w ]{0,24}(?:string|value|input|specified): ).*/gi,
  /(?<=Received type \w+ |Failed to parse time string )\(.*/g,
  /(?<=\b(?:user|customer|account|order|product|item|post|document|team|coupon) not found: )[\w.-]+$/gi,
  /(?<=codec can't decode byte).*/g,
  /(?<=Cannot convert ).*(?= to a BigInt)/g,
  /(?<=Duplicate key ).*(?=\(attempted)/g,
  /(?<=No enum constant \S{1,200}\.)[^.]*$/g,
];
const BLANKED = [...Object.values(VARYING), ...ECHOES];

const QUERY = /(\/[^\s?"']{0,200})\?[^\s"')]*/g;
const QUOTED = /(?<!\w)b?(?:"[^"]*"|'[^']*'|`[^`']*[`'])(?!\w)/g;
const CONSTANT_OR_WORD = pattern('gi')`(${FAULT_CODE}|${NAME_WITH_DIGITS})|[\w-]+`;
const RUN_OF_BLANKS =
  /[$€£+]?#(?:[\s.,:/+#]*#)?(?: ?(?:[kmg]i?b|bytes?|ms|[ap]m|(?:(?:milli)?second|minute|hour)s?|usd|eur|gbp)\b)?/gi;

/** A message with all that varies between runs blanked: IDs, times, amounts, addresses and input. */
export function templateOf(message: string): string {
  return BLANKED.reduce((text, part) => text.replace(part, BLANK), message.replace(QUERY, '$1'))
    .replace(QUOTED, (quoted, index: number, text: string) =>
      holdsData(text.slice(0, index).slice(-40), text.slice(index + quoted.length))
        ? BLANK
        : quoted,
    )
    .replace(CONSTANT_OR_WORD, (word, constant?: string) =>
      !constant && isVarying(word) ? BLANK : word,
    )
    .replace(RUN_OF_BLANKS, BLANK)
    .replace(/(# [a-z]+)s\b/g, '$1')
    .replace(/\s+/g, ' ');
}
