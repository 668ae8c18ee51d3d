import { maskSecrets } from '@midwatch/core';
import { type MaskingCase, readCases } from './cases';

test.each(readCases<MaskingCase>('masking'))('$id', ({ text, savedKeys = [], hidden, kept }) => {
  const masked = maskSecrets(text, savedKeys);
  for (const secret of hidden) expect(masked).not.toContain(secret);
  for (const context of kept) expect(masked).toContain(context);
  if (hidden.length === 0) expect(masked).toBe(text);
  expect(maskSecrets(masked, savedKeys)).toBe(masked);
});
