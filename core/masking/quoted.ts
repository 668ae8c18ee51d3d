import { anyOf, endOf, matchesAt, matchFrom, pattern, skip, type Enclosed } from './scan';

/** A quotation mark, under any depth of escaping and in the encodings of HTML, URLs and .NET. */
export const QUOTE =
  /["'`“”‘’]|\\(?:\\{0,14}["'`“”‘’]|\\{0,15}u002[27])|&(?:quot|#34|#0?39|#x27);|%2[27]/;

const QUOTE_HERE = pattern('y')`"{3}(?!")|'{3}(?!')|""(?=[\w•])|${QUOTE}`;
const CLOSERS: Record<string, string> = { '“': '”', '‘': '’' };
const CONTINUATION = anyOf(
  [
    // Node and Python's pprint break a long string into one string for each line.
    / \+\r?\n {0,200}(?=["'`])/,
    /\n {4,200}b?(?=["'][^\n]{0,200}["'][,)}]{0,4}(?:\n|$))/,
    // A shell closes a string to put a quote into it.
    /(?:"'"|\\')(?=')/,
  ],
  'y',
);
const AFTER_CLOSER = /[\s,;:.&%/\\<>)\]}"'`|]|$/y;
/** `\\"` ends a string, unless the whole text was escaped once more and the quotes were not. */
const AFTER_DOUBTFUL_CLOSER = /,[\s"'\\]| ?[)\]}>](?!\w)| \w{1,40}=|[\r\n]|$/y;
const AFTER_LAST_LINE = /[,;)\]}]{0,4}(?:[\r\n]|$)| -/y;

/** What stands inside the quotes that open at `index`. An unclosed string ends with its line. */
export function readQuoted(text: string, index: number): Enclosed | null {
  const first = readOneString(text, index);
  let last = first;
  while (first && last) {
    first.end = last.end;
    first.after = last.after;
    const next = skip(CONTINUATION, text, last.after);
    last = next > last.after ? readOneString(text, next) : null;
  }
  return first;
}

function readOneString(text: string, index: number): Enclosed | null {
  const opener = matchFrom(QUOTE_HERE, text, index);
  if (!opener) return null;
  const depth = opener[0].lastIndexOf('\\') + 1;
  const mark = opener[0].slice(depth);
  const closer = CLOSERS[mark] ?? mark;
  const start = endOf(opener);

  for (let at = start; at < text.length; at += 1) {
    if (text[at] === '\n') return overSeveralLines(text, start, at, mark);
    if (text[at] !== closer[0] || !text.startsWith(closer, at)) continue;
    const after = at + closer.length;
    const backslashes = backslashesBefore(text, at);
    if (isEscaped(backslashes, depth) || (mark === '%22' && text.endsWith('%5C', at))) continue;
    // SQL and YAML escape a quote by doubling it.
    if (depth === 0 && text.startsWith(closer, after)) at = after;
    else if (matchesAt(backslashes > depth ? AFTER_DOUBTFUL_CLOSER : AFTER_CLOSER, text, after)) {
      return { start, end: at - Math.min(backslashes, depth), after };
    }
  }
  return { start, end: text.length, after: text.length };
}

/** A string goes on past its line only if the very next quote ends a line. Otherwise it was cut. */
function overSeveralLines(text: string, start: number, lineBreak: number, mark: string): Enclosed {
  const closer = CLOSERS[mark] ?? mark;
  // No farther than the next opener, or each unclosed curly quote would read all the rest.
  const reopened = text.indexOf(mark, lineBreak);
  const lines = text.slice(lineBreak, reopened < 0 ? text.length : reopened + mark.length);
  const next = lineBreak + lines.indexOf(closer);
  const after = next + closer.length;
  if (next > lineBreak && matchesAt(AFTER_LAST_LINE, text, after))
    return { start, end: next, after };
  const end = text[lineBreak - 1] === '\r' ? lineBreak - 1 : lineBreak;
  return { start, end, after: end };
}

function backslashesBefore(text: string, index: number): number {
  let count = 0;
  while (text[index - count - 1] === '\\') count += 1;
  return count;
}

/** Each round of escaping doubles a backslash of the value, and puts `depth` before its closer. */
function isEscaped(backslashes: number, depth: number): boolean {
  const perBackslash = 2 << (32 - Math.clz32(depth));
  return backslashes > depth && (backslashes - depth) % perBackslash !== 0;
}
