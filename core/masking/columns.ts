import type { Field } from './field';
import { isHarmless, peekAt } from './harmless';
import { kindOfName } from './names';
import { matchesAt, secretOf, skip, type Span } from './scan';

const WALL = '│';
const CROSSING = '┼';
const START_OF_ROW = / {0,40}│/y;
const TO_NEXT_LINE = /[^\n]*\n?/y;
/** A cell's text, without its padding and quotes. */
const CELL = /^ *(?! )['"]?(.*[^\s'"])/;

/** The cells below a heading such as `token`, in a table that console.table has drawn. */
export function findInColumns(text: string): Span[] {
  const spans: Span[] = [];
  for (let at = text.indexOf(CROSSING); at >= 0; at = text.indexOf(CROSSING, at)) {
    const fields = lineAbove(text, at).split(WALL).map(fieldUnder);
    at = skip(TO_NEXT_LINE, text, at);
    while (matchesAt(START_OF_ROW, text, at)) {
      const cells = text.slice(at, skip(TO_NEXT_LINE, text, at)).split(WALL);
      for (const [column, cell] of cells.entries()) {
        const field = fields[column];
        const value = field && CELL.exec(cell);
        if (value && !isHarmless(peekAt(value[1] ?? '', 0), field)) spans.push(secretOf(value, at));
        at += cell.length + (column < cells.length - 1 ? WALL.length : 0);
      }
    }
  }
  return spans;
}

function lineAbove(text: string, index: number): string {
  const lineBreak = text.lastIndexOf('\n', index);
  return text.slice(text.lastIndexOf('\n', lineBreak - 1) + 1, lineBreak + 1);
}

/** A cell is judged as if it followed its heading in a sentence. */
function fieldUnder(heading: string): Field | null {
  const name = heading.trim();
  const kind = /^[\w. -]{1,80}$/.test(name) ? kindOfName(name) : null;
  return kind && { name, kind, start: 0, place: 'prose', link: ': ' };
}
