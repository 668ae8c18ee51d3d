import type { JsonObject, JsonValue } from '../model';
import { stringifyJson } from './stringifyJson';

/** A longer string folds. */
const SHORT_STRING = 160;
/** An unfolded string comes in pieces, so that a list lays out only those in view. */
const STRING_PIECE = 1000;

/** One line of a JSON tree. */
export interface OutlineLine {
  /** Its path, which stays the same as other lines fold and unfold. */
  id: string;
  depth: number;
  /** A key or an index. The pieces of a long string have none. */
  name: string | null;
  text: string;
  kind: 'string' | 'literal' | 'null' | 'container';
  /** Absent on a line with nothing to unfold. */
  unfolded?: boolean;
}

/** The lines in view. What is folded is never walked, so it costs nothing however large. */
export function outlineJson(data: JsonObject, unfoldedIds: ReadonlySet<string>): OutlineLine[] {
  const lines: OutlineLine[] = [];

  function addChildren(parent: JsonObject | JsonValue[], parentId: string, depth: number): void {
    for (const [name, value] of Object.entries(parent)) {
      const id = parentId + JSON.stringify(name);
      const unfolded = folds(value) ? unfoldedIds.has(id) : undefined;
      const inPieces = unfolded && typeof value === 'string';
      const text = inPieces ? '' : summariseJson(value);
      lines.push({ id, depth, name, text, kind: kindOf(value), unfolded });
      if (inPieces) addPieces(JSON.stringify(value), id, depth + 1);
      else if (unfolded && isContainer(value)) addChildren(value, id, depth + 1);
    }
  }

  function addPieces(whole: string, parentId: string, depth: number): void {
    for (let from = 0; from < whole.length;) {
      const text = piece(whole, from, STRING_PIECE);
      lines.push({ id: `${parentId}@${from}`, depth, name: null, text, kind: 'string' });
      from += text.length;
    }
  }

  addChildren(data, '', 0);
  return lines;
}

/** A value in a line's space: `[2]` for a list of two, and the start of a long string. */
export function summariseJson(value: JsonValue): string {
  if (isContainer(value)) {
    const size = sizeOf(value) || '';
    return Array.isArray(value) ? `[${size}]` : `{${size}}`;
  }
  if (typeof value !== 'string' || !folds(value)) return stringifyJson(value);
  return `${JSON.stringify(piece(value, 0, SHORT_STRING)).slice(0, -1)}…`;
}

function isContainer(value: JsonValue): value is JsonObject | JsonValue[] {
  return typeof value === 'object' && value !== null;
}

function sizeOf(container: JsonObject | JsonValue[]): number {
  return Array.isArray(container) ? container.length : Object.keys(container).length;
}

function folds(value: JsonValue): boolean {
  if (typeof value === 'string') return value.length > SHORT_STRING;
  return isContainer(value) && sizeOf(value) > 0;
}

function kindOf(value: JsonValue): OutlineLine['kind'] {
  if (value === null) return 'null';
  if (isContainer(value)) return 'container';
  return typeof value === 'string' ? 'string' : 'literal';
}

/** Never ends between the two halves of an emoji. */
function piece(text: string, from: number, length: number): string {
  const end = from + length;
  return text.slice(from, (text.codePointAt(end - 1) ?? 0) > 0xffff ? end + 1 : end);
}
