import { kindOfName } from './names';
import { secretOf, skip, type Span } from './scan';

const WALL = '│';
const CROSSING = '┼';
const TO_NEXT_LINE = /[^\n]*\n?/y;
/** A cell's text without its padding and quotes, unless it says that there is no secret. */
const CELL = /^ *(?! |(?:null|undefined|true|false) *$)['"]?(.*[^\s'"])/;

/** The cells below a heading such as `token`, in a table that console.table has drawn. */
export function findInColumns(text: string): Span[] {
  const spans: Span[] = [];
  for (let at = text.indexOf(CROSSING); at >= 0; at = text.indexOf(CROSSING, at)) {
    const isSecret = lineAbove(text, at).split(WALL).map(namesSecret);
    at = skip(TO_NEXT_LINE, text, at);
    while (text[at] === WALL) {
      const cells = text.slice(at, skip(TO_NEXT_LINE, text, at)).split(WALL);
      for (const [column, cell] of cells.entries()) {
        const value = isSecret[column] && CELL.exec(cell);
        if (value) spans.push(secretOf(value, at));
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

function namesSecret(heading: string): boolean {
  const name = heading.trim();
  return /^[\w. -]{1,80}$/.test(name) && kindOfName(name) === 'secret';
}
