import { MASK, maskSecrets, maskText } from '@midwatch/core';
import fc from 'fast-check';
import { inspect } from 'node:util';
import { AWKWARD_UNITS, repeatTo } from './awkward';
import { HARMLESS } from './harmless';
import { LAYOUTS } from './layouts';

const check = (property, numRuns = 2000) => fc.assert(property, { seed: 1, numRuns });
const stringOf = (characters: string, minLength: number, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });
const BASE62 = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const randomWord = stringOf(BASE62, 14, 30).map((rest) => `q7${rest}`);

const NAMES = 'authorization x-api-key api-key apikey secret token password bearer cookie';
const PRINTERS = [
  (fields) => JSON.stringify(fields),
  (fields) => JSON.stringify(fields, null, 2),
  (fields) => JSON.stringify({ body: JSON.stringify(fields) }),
  (fields) => JSON.stringify(JSON.stringify({ body: JSON.stringify(fields) })),
  (fields) => JSON.stringify(Object.entries(fields)),
  (fields) => JSON.stringify(Object.entries(fields).map(([name, value]) => ({ name, value }))),
  (fields) => inspect(fields),
  (fields) => inspect(fields, { colors: true, breakLength: 10 }),
  (fields) => inspect(new Map(Object.entries(fields))),
  (fields) => String(new URLSearchParams(fields)),
];

test('a secret of any characters, under a name in any case, survives no printer', () => {
  const marks = stringOf(' !"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~\né', 0, 3);
  const name = fc.mixedCase(fc.constantFrom(...NAMES.split(' ')));
  const parts = fc.tuple(marks, randomWord, marks, randomWord, marks);
  check(
    fc.property(fc.constantFrom(...PRINTERS), name, parts, (print, key, secret) => {
      const masked = maskSecrets(print({ user: 'ana', [key]: secret.join(''), city: 'Porto' }), []);
      expect(masked).not.toContain(secret[1]);
      expect(masked).not.toContain(secret[3]);
      expect(masked).toMatch(/ana.*Porto/s);
    }),
  );
});

test('in a mixed log no secret survives, and masking twice changes nothing', () => {
  const entry = fc.constantFrom(...Object.values(LAYOUTS).flat(), ...HARMLESS);
  check(
    fc.property(fc.array(entry, { maxLength: 6 }), randomWord, (entries, secret) => {
      const log = entries.join('\n').replace(/[«»]/g, '').replaceAll('§', secret);
      const { text } = maskText(log, []);
      expect(text).not.toContain(secret);
      expect(maskText(text, [])).toEqual({ text, count: 0 });
    }),
  );
});

test('a secret that is masked alone is masked right after another one too', () => {
  const field = fc
    .tuple(
      fc.constantFrom('token', 'API_KEY', 'cookie', '"password"', '[secret]'),
      fc.constantFrom('=', ':', ': ', ' = ', ' => '),
      fc.constantFrom('§', '"§"', '"ab §"', 'Bearer §'),
    )
    .map((parts) => parts.join(''));
  const lead = fc.constantFrom('', 'INFO got ');
  const separator = fc.constantFrom(' ', ',', ', ', ';', '|', '&', '/', '\t', '\\n');
  check(
    fc.property(fc.tuple(lead, field, separator, field), randomWord, (parts, secret) => {
      expect(maskSecrets(parts.join('').replaceAll('§', secret))).not.toContain(secret);
    }),
  );
});

test('a colour code hides a secret from the masker nowhere, and is removed', () => {
  const line = 'x-appwrite-key: wolipamu';
  const code = fc.constantFrom('\x1b[0m', '\x1b[38;5;208m', '\x1b[2K', '\\u001b[32m', '\x1b');
  check(
    fc.property(fc.nat(line.length), code, (at, colour) => {
      expect(maskText(line.slice(0, at) + colour + line.slice(at), [])).toEqual({
        text: `x-appwrite-key: ${MASK}`,
        count: 1,
      });
    }),
    200,
  );
  expect(maskText('\x1b[32mINFO\x1b[0m done', []).text).toBe('INFO done');
});

test('a saved key survives in no text, plain or encoded', () => {
  const fragment = fc.constantFrom(
    ...'token Cookie Bearer auth value : = => " \' \\ { } [ ] ( ) < > </ , & :// @ -- %22'.split(
      ' ',
    ),
    ...[' ', '\n', MASK],
  );
  const noise = fc
    .array(fc.oneof(fragment, fragment, fc.string({ unit: 'binary', maxLength: 3 })))
    .map((pieces) => pieces.join(''));
  const parts = fc.tuple(randomWord, stringOf('+/=~*" \\', 0, 2), randomWord);
  const spell = fc.constantFrom(String, encodeURIComponent, JSON.stringify);
  check(
    fc.property(noise, parts, spell, noise, (before, key, encode, after) => {
      const masked = maskSecrets(before + encode(key.join('')) + after, ['', key.join('')]);
      expect(masked).not.toContain(key[0]);
      expect(masked).not.toContain(key[2]);
    }),
  );
});

test('a saved key that the log cut at either end, or wrapped, is masked', () => {
  const [key] = fc.sample(stringOf('0123456789abcdef', 256), { seed: 1, numRuns: 1 });
  expect(maskSecrets(`${key.slice(200)} then ${key.slice(0, 40)}…`, [key])).toBe(
    `${MASK} then ${MASK}…`,
  );
  expect(maskSecrets(key.slice(1, -1), [key])).toBe(MASK);
  expect(maskSecrets(key.replace(/.{78}/g, '$&\n'), [key]).split('\n')).toEqual(
    Array(4).fill(MASK),
  );
});

test('a secret is found at any distance from either end of the text', () => {
  const [saved, unprefixed] = ['wolipamu-tesoruka-47-Qm7ZtLw0', '0a'.repeat(128)];
  const entry = fc.constantFrom(['', saved], ['', unprefixed], ['jwt=', 'x']);
  check(
    fc.property(fc.nat(300), entry, fc.nat(8), (before, [name, secret], after) => {
      const around = (value) => '\n'.repeat(before) + name + value + '\n'.repeat(after);
      expect(maskSecrets(around(secret), [saved])).toBe(around(MASK));
    }),
    500,
  );
});

test('a secret that several rules find counts once', () => {
  const key = `standard_${'0a'.repeat(128)}`;
  expect(maskText(`X-Appwrite-Key: ${key}\npassword: x`, [key]).count).toBe(2);
});

const RANDOM = 'Qm7ZtLw0xKc9VbRr2N'.repeat(2);

test.each([
  '0a'.repeat(128),
  `dynamic_eyJ${RANDOM}.${RANDOM}.${RANDOM}`,
  `ephemeral_eyJ${RANDOM}`,
  `re_${RANDOM.slice(0, 8)}_${RANDOM.slice(0, 24)}`,
  `SG.${RANDOM.slice(0, 22)}.${RANDOM}`,
  ...['sk-ant-api03-', 'github_pat_', 'glpat-', 'AIza', 'npm_', 'whsec_', 'hf_', 'rk_live_'].map(
    (prefix) => prefix + RANDOM,
  ),
])('well-known token %# needs no name', (token) => {
  expect(maskSecrets(`sent ${token}, got 401`, [])).toBe(`sent ${MASK}, got 401`);
});

test('a private key is masked in one line of JSON, and without its first line', () => {
  const [begin, end] = ['BEGIN', 'END'].map((word) => `-----${word} EC PRIVATE KEY-----`);
  expect(maskSecrets(`"${begin}\\n${RANDOM}\\nAb==\\n${end}"`, [])).toBe(
    `"${begin}\\n${MASK}\\n${end}"`,
  );
  expect(maskSecrets(`Logs truncated\n${RANDOM}\nAb==\n${end}`, [])).toBe(
    `Logs truncated\n${MASK}\n${end}`,
  );
});

test.each(Object.entries(AWKWARD_UNITS))(
  'a line of a million characters is read: %s',
  (_, unit) => {
    const masked = maskSecrets(`${repeatTo(unit, 1_000_000)}\npassword: wolipamu`, []);
    expect(masked.includes('wolipamu')).toBe(false);
  },
);
