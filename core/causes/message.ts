import type { Line } from './lines';

const VALIDATION_COUNT = /validation errors? for \w+$/;
const MOST_LINES = 3;
const LINES_OF_AN_ISSUE = 24;
const ISSUE_PATH = /"path": ?\[([^\]]*)\]/;
const SAID_IN_JSON =
  /"(?:msg|message|err|error|reason|status|statusCode)": ?(?:"((?:[^"\\]|\\.)+)"|(\d+))/g;

/** The message that starts at a line, with what belongs to it in the lines below. */
export function messageAt(lines: Line[], index: number): string {
  const first = lines[index]?.text ?? '';
  const below = lines.slice(index + 1, index + LINES_OF_AN_ISSUE);
  if (first.endsWith('ZodError: [')) return first.slice(0, -1) + (firstZodIssue(below) || '[');
  if (VALIDATION_COUNT.test(first)) return `${first} ${firstPydanticIssue(below)}`.trim();

  let message = first;
  for (const { role, text } of below.slice(0, MOST_LINES - 1)) {
    if (role !== 'text' || !message.endsWith(':')) break;
    message += ` ${text}`;
  }
  return message;
}

/** What a structured logger's line says in words. Any other line is given back as it is. */
export function wordsOfLogLine(line: string): string {
  return (line.startsWith('{') && saidInJson(line).join(': ').trim()) || line;
}

function saidInJson(json: string): string[] {
  return [
    ...new Set(
      Array.from(json.matchAll(SAID_IN_JSON), ([, words, figure = '']) => words ?? figure),
    ),
  ].map((words) => words.replaceAll('\\"', '"'));
}

function firstZodIssue(lines: Line[]): string {
  const json = lines.map(({ text }) => text).join('');
  const path = ISSUE_PATH.exec(json)?.[1]?.replaceAll('"', '').replaceAll(',', '.');
  return [path, saidInJson(json)[0]].filter(Boolean).join(': ');
}

function firstPydanticIssue(lines: Line[]): string {
  return lines
    .slice(0, 2)
    .filter(({ role, indented }, number) => role === 'text' && (number === 0 || indented))
    .map(({ text }) => text.split(' [type=')[0])
    .join(': ');
}
