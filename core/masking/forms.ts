import { byCharacter } from './characters';
import { QUOTE } from './quoted';
import {
  readBackwards,
  readBlock,
  readCookieInSentence,
  readDuplicateEntry,
  type Reader,
  readEscapedBlock,
  readFolded,
  readIfLineHasRandom,
  readIfRandom,
  readMember,
  readRepeated,
  readUnlessName,
  readUnlessSentence,
  readUntil,
  readXml,
} from './readers';
import { anyOf, behind, matchesAt, NEW_LINE, pattern } from './scan';
import { readValue } from './values';

/** One way in which programs print a name with its value. */
interface Form {
  /** The ASCII characters with which the link can start. Elsewhere it is not tried. */
  first: string;
  /** Sticky: what must follow the name. The value starts where this ends. */
  link: RegExp;
  /** Sticky: what must stand before the name. */
  lead?: RegExp;
  name?: RegExp;
  read: Reader;
}

const sticky = pattern('y');

const GAP = /[ \t\u00a0]*/;
const SPACE = /\s{0,200}/;
const PHP_VISIBILITY = /(?::"?[\w\\]{1,80}"?)?:(?:private|protected)/;
/** What closes a name: `name[0]`, `"name"`, `['name']`, `[name:Class:private]`. */
const NAME_END = sticky`(?:\[\d{0,4}\])?${QUOTE}{0,2}${PHP_VISIBILITY}?(?:\)?\]|%5D)?`;
/** Not `==`, `::` or `://`. */
const ASSIGN = /=>|=&gt;|:=|=(?!=(?:[=\s]|["']\W|$))|:(?!:|\/\/)|：|%(?:25)?3[ADad]\+?|\\u003[dD]/;
const ATTRIBUTES = /(?: \w{1,20}="[^"]{0,80}"){0,4}/;
const VALUE_LABEL = sticky`(?:- |[:@[])?${QUOTE}?(?:[Vv]alues?|VALUE|val)${QUOTE}?\]?`;
const QUOTED_WORD = sticky`${QUOTE}[A-Za-z_-]{1,40}${QUOTE}`;
const LAST_BARE_ITEM = /[^\s,"'][^,\r\n)\]]{0,400}[)\]]/;
const NEXT_IN_LIST = sticky`${QUOTE},${SPACE}(?=${QUOTE}(?![^"'\r\n]{1,80}["'] ?[:=]))`;

/** The characters with which a quote can start, and those that can start a name's end or a gap. */
const QUOTES = '"\'`\\&%';
const NAME_ENDS = `${QUOTES}[:)] \t`;

/** Forms that would pass for a plain `name: value`. */
const LOOKALIKES: Form[] = [
  // YAML's block scalars, lists and maps
  {
    first: ':',
    link: /:(?: (?:!{1,2}binary )?[|>][+\d-]{0,2})? {0,8}(?=[\r\n]{1,4}[ \t-])/y,
    lead: behind(/^[ \t]{0,200}(?:- )?:?/),
    read: readBlock,
  },
  { first: ':', link: /: [|>][+-]?(?=\\{1,8}n )/y, read: readEscapedBlock },
  // A long YAML value, or a header, that goes on in indented lines
  {
    first: ':',
    link: /: (?=(?:\w[^\r\n]{60,1000}|Bearer|[^\r\n]{1,200};)\r?\n[ \t]{1,80}(?!at )\S)/y,
    lead: behind(/^ {0,200}/),
    read: readFolded,
  },
  // A value on the next line, as var_dump prints it
  {
    first: QUOTES,
    link: sticky`(?=${QUOTE})${NAME_END}${GAP}${ASSIGN}${GAP}${NEW_LINE}${SPACE}`,
    read: readValue,
  },
  {
    first: ':',
    link: /: ?\r?\n {0,80}(?=["']?[\w+/.-]{8,512}={0,2}["']?,?(?:[\r\n]|$))/y,
    read: readIfRandom,
  },
  // A source line that gives the type too: `token: str = '…'`
  { first: ':', link: /: (?:str|[Ss]tring) = (?=["'])/y, read: readValue },
  // Swift's dump, which repeats an optional value on the next line
  {
    first: ':',
    link: /: (?=Optional\("[^\n]{0,2048}\n {1,200}- some: ")/y,
    read: readRepeated,
  },
  // Go's address, and what went wrong with it: Post "https://a.test/token": EOF
  {
    first: '"\\',
    link: /\\{0,15}": (?=\w)/y,
    lead: behind(/(?:Get|Post|Put|Patch|Delete|Head) \\{0,15}"https?:\/\/[\w.:/%~-]{0,300}/),
    read: readIfRandom,
  },
  // A message of a Python logger
  {
    first: ':',
    link: /:(?=[A-Z][A-Za-z]{1,40}[\s:])/y,
    lead: behind(/^(?:DEBUG|INFO|WARNING|ERROR|CRITICAL):/),
    name: /\bauth$/,
    read: readIfLineHasRandom,
  },
];

const USUAL_FORMS: Form[] = [
  // token: …, "token": …, token=…, [token] => …, but not http://token:80 or a part of an ARN
  {
    first: `${NAME_ENDS}=`,
    link: sticky`${NAME_END}${GAP}${ASSIGN}${GAP}`,
    lead: /(?<!:\/\/|:secretsmanager:[\w-]{1,20}:\d{12}:)/y,
    read: readValue,
  },
  // { name: 'token', value: … } and <input name="token" type="text" value=…>
  {
    first: `${QUOTES},;:@[ \t\n\v\f\r`,
    link: sticky`${QUOTE}?${ATTRIBUTES}[,;]?${SPACE}${VALUE_LABEL}${GAP}${ASSIGN}${SPACE}`,
    lead: behind(/[:=>] ?|["'<]|u0022/),
    read: readValue,
  },
  // Cookie(name='sid', value=…), but not the Token(value=…) of a parser
  {
    first: ' ({[',
    link: sticky` ?[({[](?:[^(){}[\]]{0,200}?[\s,])??${VALUE_LABEL}${GAP}${ASSIGN}${GAP}`,
    name: /(?:Cookie|Secret|Password|(?:Access|Refresh|Auth|Bearer)Token|ApiKey)$/,
    read: readMember,
  },
  // The command in an error of ioredis: { name: 'auth', args: […] }
  {
    first: QUOTES,
    link: sticky`${QUOTE},${SPACE}${QUOTE}?args${QUOTE}?: ?(?=\[)`,
    name: /^auth$/i,
    read: readValue,
  },
  // A duplicate in PostgreSQL, `Key (token)=(…)`, and in MySQL
  { first: '),', link: /(?:, \w{1,63}){0,8}\){1,2}=(?=\()/y, read: readValue },
  {
    first: "'",
    link: /'/y,
    lead: behind(/' for key '/),
    name: /(?<!PRIMARY)$/,
    read: readDuplicateEntry,
  },
  // { value: …, name: 'token' }
  { first: `"'`, link: /["'](?=\s{0,80}\})/y, read: readBackwards },
  // <name>token</name><value>…</value>
  { first: '<', link: /<\/[\w:]{1,40}>\s{0,80}<(?:value|string)>/iy, read: readXml },
  // <token>…</token> and <entry key="token">…</entry>
  {
    first: `\\"' >`,
    link: /(?:\\?["'])?(?: [^<>\r\n]{0,200}[^/<>])?>/y,
    lead: behind(/<(?:[\w-]{1,40}:)?|<[\w:]{1,40} (?:name|key)=\\?["']/),
    read: readXml,
  },
  // The same, escaped for HTML or by Go's JSON
  {
    first: '&\\',
    link: /(?:&gt;|\\u003e)(?!\s)/iy,
    lead: behind(/(?:&lt;|\\u003c)(?:[\w-]{1,40}:)?/i),
    read: readUntil(/&lt;|\\u003c|[\r\n]/gi),
  },
  // A part of a multipart form
  {
    first: `${QUOTES}\r\n`,
    link: sticky`${QUOTE}?(?:${NEW_LINE}Content-[^\r\n\\]{1,80}){0,3}${NEW_LINE}{2}`,
    lead: behind(/\bname=\\{0,15}"?/),
    read: readUntil(pattern('g')`${NEW_LINE}(?:--|$)`),
  },
  // The same, as Node prints the streams of form-data
  {
    first: '"',
    link: /"\\r\\n(?:' \+\s{1,200}')?\\r\\n',\s{1,200}(?=["'`])/y,
    lead: behind(/\bname="/),
    read: readValue,
  },
  // PHP's serialize, a comparison in a quoted source line, and console.table
  {
    first: `${NAME_ENDS}=!`,
    link: sticky`${QUOTE};s:\d{1,9}:|${NAME_END}${GAP}(?:[=!]==?|│)${GAP}(?=["'])`,
    read: readUnlessName,
  },
  // --token … and ['--token', '…']
  {
    first: `${QUOTES} `,
    link: sticky` {1,8}(?![\s<-])|${QUOTE}, ?(?=${QUOTE}[^-])`,
    name: /^-/,
    read: readValue,
  },
  // ('token', '…') and [token, …], but not a longer list of names
  {
    first: `${QUOTES},`,
    link: sticky`${QUOTE},${SPACE}(?!${QUOTED_WORD},${SPACE}${QUOTE})(?=\[|b?${QUOTE})|, (?=${LAST_BARE_ITEM})`,
    lead: behind(/(?:[[({] ?|^[ \t]{0,200}(?=b?["']))(?:b?\\{0,15}["'])?/),
    read: readUnlessName,
  },
  // A flat list of names and values, as in Node's rawHeaders
  {
    first: QUOTES,
    link: NEXT_IN_LIST,
    name: /^x-|(?:cookie|authorization|api[_-]?key)$/i,
    read: readUnlessName,
  },
  {
    first: QUOTES,
    link: sticky`${NEXT_IN_LIST}(?=${QUOTE}\w{1,80}[!#$%*^])`,
    name: /(?:secret|token|password)$/i,
    read: readValue,
  },
  { first: QUOTES, link: NEXT_IN_LIST, read: readIfRandom },
  // SQL's PASSWORD '…', and sentences like it
  { first: ' ', link: / (?=["'][^\s"'])/y, name: /^(?:password|api key)$/i, read: readValue },
  // "Added cookie sid=…" and <Cookie sid=…>
  { first: ' ', link: / [\w.-]{1,80}=(?![=\s])/y, name: /^cookie$/i, read: readCookieInSentence },
  // Bearer …, unless a short word follows
  {
    first: ' %+',
    link: /(?: {1,8}|%20|\+)(?=["']?[\w+/~-])(?![a-z]{1,5}\b(?![.+/~-]\w))/iy,
    name: /^bearer$/i,
    read: readUnlessSentence,
  },
  // "Authorization header: …", "Password for ana: …", "secret (base64): …"
  {
    first: ' ',
    link: /(?: (?:header|value|provided|received|used|is|was|for (?:user )?\S{1,80}|\(\w{1,20}\))){1,2}: /y,
    read: readUnlessSentence,
  },
  // Two columns
  {
    first: '\t',
    link: /\t{1,8}(?=\S{1,512}(?:[\r\n]|$))/y,
    lead: behind(/^/),
    read: readUnlessSentence,
  },
  // setToken('…'), "with token …", and the cells of a table, but not a list of package versions
  {
    first: '("\'` \t|',
    link: /\((?=\\?["'])|["'`]?(?: is| was| set to| {0,80}(?:[|│]|->))?[ \t]{1,80}/y,
    name: /(?<!-\d+\.\d+\.\d+)$/,
    read: readIfRandom,
  },
];

/** The first form that fits decides. */
export const FORMS = [...LOOKALIKES, ...USUAL_FORMS];

const ANY_LOOKALIKE = anyOf(
  LOOKALIKES.map(({ link }) => link),
  'y',
);
const allOpenedBy = byCharacter(FORMS, ({ first }) => first);
const usualOpenedBy = byCharacter(USUAL_FORMS, ({ first }) => first);

/** The forms worth trying after a name that ends at `index`. */
export function formsAt(text: string, index: number): readonly Form[] {
  const openedBy = matchesAt(ANY_LOOKALIKE, text, index) ? allOpenedBy : usualOpenedBy;
  return openedBy(text.charCodeAt(index));
}
