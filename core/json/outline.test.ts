import { outlineJson } from '.';

const draw = (lines) =>
  lines.map(({ depth, name, text }) => `${'  '.repeat(depth)}${name}: ${text}`);

function unfoldAll(data, unfolded = new Set()) {
  const lines = outlineJson(data, unfolded);
  const folded = lines.filter((line) => line.unfolded === false);
  return folded.length === 0
    ? lines
    : unfoldAll(data, new Set([...unfolded, ...folded.map(({ id }) => id)]));
}

const order = {
  ledger: 9223372036854775807n,
  note: null,
  text: 'null',
  tags: [],
  line: [[0, 1.5]],
};

it('starts folded, with exact figures and with null unlike "null"', () => {
  const lines = outlineJson(order, new Set());
  expect(draw(lines)).toEqual([
    'ledger: 9223372036854775807',
    'note: null',
    'text: "null"',
    'tags: []',
    'line: [1]',
  ]);
  expect(lines.filter((line) => line.unfolded === false)).toMatchObject([{ name: 'line' }]);
});

it('unfolds to any depth', () => {
  expect(draw(unfoldAll(order)).slice(4)).toEqual([
    'line: [1]',
    '  0: [2]',
    '    0: 0',
    '    1: 1.5',
  ]);
});

it('tells lines apart whatever their keys hold', () => {
  const lines = unfoldAll({ a: { b: [1] }, 'a.b': [1], 'a""b': [1], 'a/b': [1] });
  expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
});

it('shows the start of a long string, and all of it in short pieces that split no emoji', () => {
  const body = 'a😀"'.repeat(30_000);
  expect(outlineJson({ body }, new Set())[0].text).toMatch(/^"a😀.{100,250}…$/);

  const pieces = unfoldAll({ body }).map(({ text }) => text);
  expect(JSON.parse(pieces.join(''))).toBe(body);
  expect(pieces.filter((text) => text.length > 1001 || !text.isWellFormed())).toEqual([]);
});
