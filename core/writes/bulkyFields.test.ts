import { parseJson } from '../json';
import { firstDraft, withFieldInDraft } from './bulkyFields';
import { readDraft } from './draft';

const data = {
  body: '$& "b"'.repeat(20_000),
  title: 'Pie',
  tags: Array(9000).fill('tag'),
  n: 2n ** 62n,
};
const read = (text, leftOut) => readDraft(text, { data }, { fields: [] }, leftOut);

test('only the largest fields are left out, and only of a large document', () => {
  const { text, leftOut } = firstDraft(data);
  expect(parseJson(text)).toEqual({ title: 'Pie', n: 2n ** 62n });
  expect(leftOut.map(({ key }) => key)).toEqual(['tags', 'body']);
  expect(firstDraft({ body: 'x'.repeat(49_000) }).leftOut).toEqual([]);
});

test('a field that is left out is not sent, unless it is typed, and any other must stay', () => {
  const { text } = firstDraft(data);
  const leftOut = ['tags', 'body'];
  expect(read(text.replace('Pie', 'Tart'), leftOut).changed).toEqual({ title: 'Tart' });
  expect(read(text.replace('{', '{"body": null,'), leftOut).changed).toEqual({ body: null });
  expect(read(text, ['body']).mistake).toEqual({ kind: 'removed', key: 'tags' });
});

test('bringing a field in changes nothing, and keeps what was typed', () => {
  const typed = firstDraft(data).text.replace('Pie', 'Tart');
  const whole = withFieldInDraft(withFieldInDraft(typed, data, 'tags'), data, 'body');
  expect(read(whole, []).changed).toEqual({ title: 'Tart' });
  expect(parseJson(withFieldInDraft('{}', data, 'n'))).toEqual({ n: data.n });
  expect(withFieldInDraft('{ "half', data, 'title')).toBe('{\n  "title": "Pie", "half');
});
