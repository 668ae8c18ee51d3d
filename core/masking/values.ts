import type { Field } from './field';
import { isHarmless, peekAt } from './harmless';
import { readBracketed } from './nested';
import { QUOTE, readQuoted } from './quoted';
import { anyOf, matchesAt, NEW_LINE, pattern, skip, type Span } from './scan';
import { unquotedEnd } from './unquoted';

const CLASS_NAME = /&?(?:[a-z\d]{1,20}\.){0,6}(?:[A-Z]{1,2}[a-z]{2,20}\d?){1,5}/;

/** What runtimes print between a name and the quote or bracket that opens its value. */
const TYPE_LABELS = {
  varDump: /(?:string|array)\(\d{1,9}\) |object\([\w\\]{1,80}\)#\d{1,9} \(\d{1,9}\) /,
  printR: pattern()`(?:Array|[\w\\]{1,80} Object)${NEW_LINE} {0,200}(?=\()`,
  varExport: /(?:array |\(object\) array|bless)(?=\()/,
  node: /(?:Map|Set|Uint8Array)\(\d{1,9}\) |\[Object: null prototype\] |<ref \*\d{1,4}> /,
  go: /\[\](?:string|byte|uint8)|map\[string\](?:string|interface \{\})|map(?=\[)/,
  goSpew: /\([\w.*[\]]{1,60}\)(?:\(0x[\da-f]{1,16}\)\(| )\(len=\d{1,9}(?: cap=\d{1,9})?\) /,
  python: /(?:defaultdict|dict_values|deque|frozenset|mappingproxy|namespace|UUID)(?=\()/,
  ruby: /#(?=<)/,
  wrapper: /(?:Optional|Some|SecretStr|String|bytearray)\(b?(?=["'\\])|Optional(?=\[)/,
  stringPrefix: /[bfru@$](?=["'\\])/,
  instance: pattern()`${CLASS_NAME}(?: (?=\{)|(?=[{[(](?:[•[{<"']|\w{1,40}[=:])))`,
};
const TYPE_LABEL = pattern('y')`${anyOf(Object.values(TYPE_LABELS))}(?=[{[(<]|${QUOTE})`;

const AFTER_STRUCTURE = /[\s)\]}>"'\\]|[,;](?!\w)|[,;]\w{1,40}[:=]|$/y;
const MORE_WORDS = / \w{1,80}(?![\w:=-])/y;

/**
 * The secret that starts at `index`, or null if what stands there is harmless. That is decided on
 * a short peek, so whatever is read at length is also hidden, and the time stays linear.
 */
export function readValue(text: string, index: number, field: Field): Span | null {
  const start = skip(TYPE_LABEL, text, index);
  if (isHarmless(peekAt(text, start), field)) return null;

  // In `password=%27…` the quote is the password's own first character.
  const quoted = field.link === '=' && text[start] === '%' ? null : readQuoted(text, start);
  if (quoted) return quoted;
  const bracketed = readBracketed(text, start);
  if (bracketed && endsValue(text, bracketed.after, field)) return bracketed;
  return { start, end: unquotedEnd(text, bracketed?.after ?? start, field) };
}

/** A password may merely start with a pair of brackets: `(a)b1`. */
function endsValue(text: string, index: number, field: Field): boolean {
  if (!matchesAt(AFTER_STRUCTURE, text, index)) return false;
  return !matchesAt(MORE_WORDS, text, index) || field.place !== 'line';
}
