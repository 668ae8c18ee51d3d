import fc from 'fast-check';
import { MAX_JSON_DEPTH, parseJson, stringifyJson } from '.';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

describe('parseJson', () => {
  it.each([
    ['9007199254740991', 9007199254740991],
    ['9007199254740993', 9007199254740993n],
    ['9223372036854775807', 9223372036854775807n],
    ['-9223372036854775808', -9223372036854775808n],
    ['1000000000000000', 1e15],
    ['999999999999999.99', 1e15],
    ['1e15', 1e15],
    ['1.0e+25', 1e25],
    ['0.12345678901234566', 0.12345678901234566],
  ])('reads %s exactly, also beside other long figures', (text, value) => {
    expect(parseJson(text)).toBe(value);
    expect(parseJson(`[12345678901234567890,${text}]`)).toEqual([12345678901234567890n, value]);
  });

  it('keeps every digit of a lone long integer at the deepest level, both ways', () => {
    const levels = MAX_JSON_DEPTH / 2;
    const text = `${'{"a":[1,'.repeat(levels)}-9007199254740993${']}'.repeat(levels)}`;
    expect(stringifyJson(parseJson(text))).toBe(text);
  });

  it('leaves digits and brackets inside strings alone', () => {
    const texts = ['9223372036854775807', `\\"${nested(200)}`, 'ends in a backslash \\', '"1e999"'];
    expect(parseJson(JSON.stringify(texts))).toEqual(texts);
  });

  it.each(['1', '9223372036854775807'])('keeps __proto__ as a plain key, holding %s', (figure) => {
    const text = `{"__proto__":{"admin":${figure}}}`;
    const parsed = parseJson(text);
    expect(parsed.admin).toBeUndefined();
    expect({}.admin).toBeUndefined();
    expect(stringifyJson(parsed)).toBe(text);
  });

  it('refuses nesting past its limit, and figures that no double holds', () => {
    expect(() => parseJson(nested(MAX_JSON_DEPTH))).not.toThrow();
    for (const text of [nested(MAX_JSON_DEPTH + 1), '['.repeat(5e6), '1e999', '9'.repeat(1e6)]) {
      expect(() => parseJson(text)).toThrow(RangeError);
    }
  });

  it.each(['', '{"a":', '"open', '[01234567890123456789]', '[--12345678901234567890]', '[1e]'])(
    'refuses the malformed %p',
    (text) => {
      expect(() => parseJson(text)).toThrow(expect.objectContaining({ name: 'SyntaxError' }));
    },
  );
});

describe('stringifyJson', () => {
  it('takes no key of the data for an instruction', () => {
    const data = { isLosslessNumber: true, value: '1', toJSON: 'x', toString: 1, constructor: 2 };
    expect(stringifyJson(data)).toBe(JSON.stringify(data));
  });

  it('writes what parseJson reads back unchanged', () => {
    const { value } = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom(null, true, false),
        fc.double({ noNaN: true, noDefaultInfinity: true }).map((figure) => figure + 0),
        fc.bigInt(2n ** 53n, 2n ** 63n).chain((figure) => fc.constantFrom(figure, -figure)),
        fc.string({ unit: fc.constantFrom('"', '\\', '[', '}', '1', 'e', '\n', 'é', '\ud83d') }),
        fc.array(tie('value')),
        fc.dictionary(fc.string(), tie('value')),
      ),
    }));
    fc.assert(
      fc.property(value, fc.constantFrom(undefined, 2), (original, indent) => {
        expect(parseJson(stringifyJson(original, indent))).toEqual(original);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
