import { MASK, maskSecrets } from '@midwatch/core';
import { HARMLESS } from './harmless';
import { LAYOUTS } from './layouts';

const SECRETS = ['wolipamu', 'tesoruka47', 'Qm7ZtLw0xKc9VbRr2N', '0f3a9c41d27be865'];

describe.each(Object.entries(LAYOUTS))('%s', (_, layouts) => {
  test.each(layouts)('hides just the secret in %j', (layout) => {
    const expected = layout.replace(/«[^»]*»|§/g, MASK);
    for (const secret of SECRETS) {
      expect(maskSecrets(layout.replace(/[«»]/g, '').replaceAll('§', secret), [])).toBe(expected);
    }
    expect(maskSecrets(expected, [])).toBe(expected);
  });
});

test.each(HARMLESS)('leaves %j alone', (text) => {
  expect(maskSecrets(text, [])).toBe(text);
});
