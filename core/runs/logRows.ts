import { MASK, type MaskedText } from '../masking';

/** A stretch of a text: from `start` up to, but without, `end`. */
export interface TextSpan {
  start: number;
  end: number;
}

/** Either limit is about a quarter of a phone's screen. */
export const LOG_ROW_CHARS = 480;
export const LOG_ROW_LINES = 12;
const LOOK_BACK_FOR_BREAK = 40;

/**
 * Cuts a log into rows that a list can draw one at a time. Only the line break between two rows,
 * and blank space at the very end, belong to no row.
 */
export function cutIntoRows(text: MaskedText): TextSpan[] {
  const length = text.trimEnd().length;
  const rows: TextSpan[] = [];
  for (let start = 0; start < length;) {
    // Searching only this far keeps a log with no line break linear.
    const ahead = text.slice(start, Math.min(start + LOG_ROW_CHARS + 1, length));
    const end = start + rowLength(ahead);
    rows.push({ start, end });
    start = text[end] === '\n' ? end + 1 : end;
  }
  return rows;
}

function rowLength(ahead: string): number {
  let lineEnd = -1;
  for (let lines = 0; lines < LOG_ROW_LINES; lines += 1) {
    const next = ahead.indexOf('\n', lineEnd + 1);
    if (next === -1 && ahead.length <= LOG_ROW_CHARS) return ahead.length;
    if (next === -1) break;
    lineEnd = next;
  }
  return lineEnd === -1 ? breakInLine(ahead) : lineEnd;
}

const SECOND_HALF_OF_PAIR = /[\udc00-\udfff]/;

/** After a nearby space or comma, or else anywhere but inside a character or a mask. */
function breakInLine(line: string): number {
  const earliest = LOG_ROW_CHARS - LOOK_BACK_FOR_BREAK;
  const afterGap =
    Math.max(...[' ', ','].map((gap) => line.lastIndexOf(gap, LOG_ROW_CHARS - 1))) + 1;
  if (afterGap > earliest) return afterGap;
  for (let at = LOG_ROW_CHARS; at > earliest; at -= 1) {
    if (!SECOND_HALF_OF_PAIR.test(line.charAt(at)) && !MASK.includes(line.slice(at - 1, at + 1)))
      return at;
  }
  return LOG_ROW_CHARS;
}
