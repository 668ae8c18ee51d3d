export const MAX_FILTER_TEXT = 2000;

/** Pasted text often brings zero-width spaces and direction marks along. */
const VISIBLE_PART =
  /[^\s\u200b\u200e\u200f\u202a-\u202e\u2060](?:[^]*[^\s\u200b\u200e\u200f\u202a-\u202e\u2060])?/;
const IN_STRAIGHT_QUOTES = /^"(?:[^"\\]|\\.)*"$/;
const IN_QUOTES = /^(?:"[^"]*"|'[^]*'|«[^»]*»)$/;

export function visiblePart(typed: string): string {
  return typed.match(VISIBLE_PART)?.[0] ?? '';
}

/**
 * The text that was meant: without the space or quotes around it, and with the curly quotes that
 * phones type made straight. Text in straight double quotes, as a document shows it, is exact.
 */
export function cleanText(typed: string): string {
  const visible = visiblePart(typed);
  if (IN_STRAIGHT_QUOTES.test(visible)) return unescaped(visible);
  const straight = straighten(visible);
  return IN_QUOTES.test(straight) ? straight.slice(1, -1) : straight;
}

/** Whether `cleanText` changes a quote inside the value, which the stored text may really hold. */
export function straightensQuotes(typed: string): boolean {
  if (typed.length > MAX_FILTER_TEXT) return false;
  const text = cleanText(typed);
  return !typed.includes(text) && straighten(typed).includes(text);
}

function straighten(text: string): string {
  return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"');
}

function unescaped(quoted: string): string {
  try {
    return JSON.parse(quoted);
  } catch {
    return quoted.slice(1, -1);
  }
}
