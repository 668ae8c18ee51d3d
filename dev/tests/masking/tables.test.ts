import { ASCII } from '@midwatch/core/masking/characters';
import { PLACES } from '@midwatch/core/masking/field';
import { FORMS } from '@midwatch/core/masking/forms';
import { matchesAt } from '@midwatch/core/masking/scan';
import { LAYOUTS } from './layouts';

// A row is tried only beside the characters that it lists, so one left out would be a leak.

const samples = Object.values(LAYOUTS)
  .flat()
  .map((layout) => layout.replace(/[«»]/g, '').replaceAll('§', 'Qm7ZtLw0xKc9VbRr2N'));

function matchesOf(sticky) {
  return samples.flatMap((text) =>
    [...Array(text.length).keys()]
      .filter((at) => matchesAt(sticky, text, at))
      .map((at) => ({ before: text.slice(0, at), after: text.slice(at) })),
  );
}

test.each(FORMS)('form %# lists each character that its link can start with', ({ first, link }) => {
  const rests = matchesOf(link).flatMap(({ after }) => [after, after.slice(1)]);
  const starts = ASCII.filter((character) => !/[\w.-]/.test(character)).filter((character) =>
    rests.some((rest) => matchesAt(link, character + rest, 0)),
  );
  expect(starts).not.toEqual([]);
  expect([...first]).toEqual(expect.arrayContaining(starts));
});

test.each(PLACES)('$place lists each character that its lead can end in', ({ last, lead }) => {
  const heads = matchesOf(lead).flatMap(({ before }) => [before, before.slice(0, -1)]);
  const ends = ASCII.filter((character) =>
    heads.some((head) => matchesAt(lead, head + character, head.length + 1)),
  );
  expect(ends).not.toEqual([]);
  expect([...last]).toEqual(expect.arrayContaining(ends));
});
