import { withoutColour } from '../masking/colour';
import { anyOf, pattern } from '../masking/scan';
import { frameOf } from './frames';

/** Runtimes put the cause at the start or at the end, so the middle of a long output is skipped. */
const READ_AT_EACH_END = 24_000;
const LONGEST_LINE = 500;

export type LineRole = 'frame' | 'noise' | 'cause' | 'detail' | 'error' | 'text';

export interface Line {
  role: LineRole;
  /** For a frame, what `frameOf` gives. */
  text: string;
  indented?: boolean;
}

const LOG_PREFIX =
  /^(?:\[?\d{4}[-/]\d\d[-/]\d\d[T ][\d:.,]+(?:Z|[+-][\d:]+| UTC)?\]?:? *(?:- )?)?(?:\| |Exception in thread "[^"]*" |Unhandled exception\. |error: (?=Uncaught)|PHP (?=\w+ error))?/;
const CAUSE_PREFIX = /^(?:Caused by:?|\[?cause\]?:|--->) +/;
/** Ruby puts the top frame, the message and the class on one line. */
const RUBY_ERROR = /^(\S+:\d+:in [`'][^']*'): (.*?)(?: \(([A-Z][\w:]*)\))?$/;

/** What runtimes print round every error alike. */
const NOISE = {
  punctuation: /[\s^~{}()[\],|+-]*$/,
  python: /Traceback \(|During handling of|The above exception|\+ Exception Group|\+[+-]{8}/,
  go: /goroutine \d|\S+\.go:\d+|\[signal |exit status \d+$/,
  javaScript: /Node\.js v|Bun v|\d+ \||\S+\.[cm]?[jt]s:\d+$|\(node:\d+\)|\(Use `node/,
  jvm: /\.\.\. \d+ /,
  dart: /Unhandled exception:$|<asynchronous/,
  php: /Stack trace:|thrown in /,
  appwrite: /\[WARNING\] \w+ truncated/,
};
/** A line of source or input, known by the carets under it. */
const QUOTED_SOURCE = /^.*\r?\n(?=[ \t~]*\^[\^~]*\r?$)/gm;
/** V8 quotes the start of the input, line breaks and all. */
const QUOTED_JSON = /Unexpected token [^]{1,60}? is not valid JSON/g;

/** The first row that matches a trimmed line gives its role. */
const ROLES: [RegExp, LineRole][] = [
  [pattern()`^${anyOf(Object.values(NOISE))}`, 'noise'],
  [CAUSE_PREFIX, 'cause'],
  [/^"?(?:code|type|status|statusCode|reason|message|Error Code|Tried calling)"?: /, 'detail'],
  [
    /^(?:Uncaught |panic: |(?:[Ff]atal |Parse )?error: |[\w.$\\:]*(?:Error|Exception)(?: ?\[\w+\]| \(\w+\))?(?::|$))/,
    'error',
  ],
];

export function readLines(errors: string): Line[] {
  let text = withoutColour(bothEnds(errors.trim()));
  if (text.includes('^')) text = text.replace(QUOTED_SOURCE, '');
  if (text.includes('valid JSON'))
    text = text.replace(QUOTED_JSON, (all) => all.replace(/\s+/g, ' '));
  return text.split('\n').flatMap((line) => readLine(line.slice(0, LONGEST_LINE).trimEnd()));
}

function bothEnds(text: string): string {
  if (text.length <= 2 * READ_AT_EACH_END) return text;
  const head = text.slice(0, READ_AT_EACH_END);
  const tail = text.slice(-READ_AT_EACH_END);
  // Half a line would read as another message.
  const headEnd = Math.max(head.lastIndexOf('\n'), READ_AT_EACH_END - LONGEST_LINE);
  return head.slice(0, headEnd) + (tail.includes('\n') ? tail.slice(tail.indexOf('\n')) : '');
}

function readLine(line: string): Line[] {
  if (line === '') return [];
  const rubyError = line.includes(':in ') && RUBY_ERROR.exec(line);
  if (rubyError) {
    const [, topFrame = '', message, type = 'Error'] = rubyError;
    return [{ role: 'error', text: `${type}: ${message}` }, ...readLine(topFrame)];
  }
  const frame = frameOf(line);
  if (frame !== null) return [{ role: 'frame', text: frame }];
  const text = line.trim().replace(LOG_PREFIX, '') || line.trim();
  const role = ROLES.find(([test]) => test.test(text))?.[1] ?? 'text';
  return [{ role, text: text.replace(CAUSE_PREFIX, ''), indented: /^\s/.test(line) }];
}
