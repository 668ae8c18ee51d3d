import type { JsonValue } from '../model';
import { isPlainJson, MAX_JSON_DEPTH } from './plainJson';

/** A literal that is shorter than this and has no exponent is exact, and below FIRST_TICKET. */
const LONG_LITERAL = 16;
const FIRST_TICKET = 1e15;

/**
 * JSON.parse, but an integer that a number cannot hold comes back as a bigint. Throws a SyntaxError
 * for malformed text, and a RangeError past MAX_JSON_DEPTH or for a figure too large for a double.
 */
export function parseJson(text: string): JsonValue {
  try {
    const value: JsonValue = JSON.parse(text);
    if (isPlainJson(value)) return value;
  } catch {
    // Engines differ in what they throw for deep nesting, so the exact reading names the fault.
  }
  return parseExactly(text);
}

function parseExactly(text: string): JsonValue {
  const { ticketed, figures } = setLongFiguresAside(text);
  if (figures.length === 0) return JSON.parse(text);
  return JSON.parse(ticketed, (_key, value: JsonValue) =>
    typeof value === 'number' && value >= FIRST_TICKET ? figures[value - FIRST_TICKET] : value,
  );
}

/**
 * The engine's parser is many times faster than any in JavaScript, but it rounds. So each figure
 * that it might round is swapped for a numbered ticket, which no other figure can equal.
 */
function setLongFiguresAside(text: string): { ticketed: string; figures: (number | bigint)[] } {
  const tokens = /["[\]{}]|-?\d[\d.eE+-]*/g;
  const figures: (number | bigint)[] = [];
  let ticketed = '';
  let copiedTo = 0;
  let depth = 0;

  for (let match = tokens.exec(text); match; match = tokens.exec(text)) {
    const token = match[0];
    if (token === '"') tokens.lastIndex = endOfString(text, tokens.lastIndex);
    else if (token === '[' || token === '{') depth += 1;
    else if (token === ']' || token === '}') depth -= 1;
    else if (token.length >= LONG_LITERAL || /e/i.test(token)) {
      ticketed += `${text.slice(copiedTo, match.index)} ${FIRST_TICKET + figures.length}`;
      copiedTo = tokens.lastIndex;
      figures.push(exactFigure(token));
    }
    if (depth > MAX_JSON_DEPTH) throw new RangeError(`Nested over ${MAX_JSON_DEPTH} levels deep`);
  }
  return { ticketed: ticketed + text.slice(copiedTo), figures };
}

function endOfString(text: string, from: number): number {
  for (let quote = text.indexOf('"', from); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (text[quote - 1 - backslashes] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return text.length;
}

function exactFigure(literal: string): number | bigint {
  const rounded: number = JSON.parse(literal);
  if (!Number.isFinite(rounded)) throw new RangeError('A figure is too large');
  return Number.isSafeInteger(rounded) || /[.e]/i.test(literal) ? rounded : BigInt(literal);
}
