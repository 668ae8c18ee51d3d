import fc from 'fast-check';
import { BLOCK, BLOCK_LENGTH } from './block';
import { createSieve, sift } from './sieve';

const CUES = ['key', 'pass', 'token', ' -u', 'sk_live_', '-----BEGIN'];
const sieve = createSieve(CUES.map((cue) => ({ cue })));

function sifted(text) {
  const found = [];
  sift(sieve, text, ({ cue }, index) => found.push(`${cue}@${index}`));
  return found.sort();
}

const searched = (text) =>
  CUES.flatMap((cue) =>
    [...text.matchAll(new RegExp(cue, 'gi'))].map(({ index }) => `${cue}@${index}`),
  ).sort();

test('it finds what a plain search finds, after any script and across the end of a block', () => {
  const piece = fc.oneof(
    fc.mixedCase(fc.constantFrom(...CUES)),
    fc.constantFrom('x', ' ', 'ke', 'é', '語', '🔑', '\ud83d', '\udd11'),
  );
  const lead = fc.oneof(fc.nat(4), fc.integer({ min: BLOCK_LENGTH - 24, max: BLOCK_LENGTH }));
  fc.assert(
    fc.property(
      fc.constantFrom('x', 'é', '語', '🔑'),
      lead,
      fc.array(piece),
      (fill, length, pieces) => {
        const text = ''.padEnd(length, fill) + pieces.join('');
        expect(sifted(text)).toEqual(searched(text));
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('a sieve that is built on another finds short and foreign cues too, and leaves it alone', () => {
  const found = [];
  const wider = createSieve([{ cue: 'k1' }, { cue: 'clé-7' }, { cue: '4f9a0c' }], sieve);
  const text = 'k1 clé-7 4f9a0c key';
  sift(wider, text, ({ cue }, index) => found.push(`${cue}@${index}`));
  expect(found.sort()).toEqual(['4f9a0c@9', 'clé-7@3', 'k1@0', 'key@16']);
  expect(sifted(text)).toEqual(['key@16']);
});

test('it keeps nothing of the text', () => {
  expect(sifted('token: wolipamu')).toEqual(['token@0']);
  expect(BLOCK.some(Boolean)).toBe(false);
});
