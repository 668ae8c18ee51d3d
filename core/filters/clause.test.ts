import fc from 'fast-check';
import { MAX_FILTER_TEXT, operatorsFor, readClause, straightensQuotes } from '.';

const fieldOf = (type, details?) => ({ key: 'f', type, array: false, available: true, ...details });
const SEEDED = { seed: 7, numRuns: 500 };

function read(type, typed, details?) {
  const reading = readClause(
    fieldOf(type, details),
    type === 'datetime' ? 'lessThan' : 'equal',
    typed,
  );
  return reading.value ? reading.value.conditions[0].value : reading;
}

describe('what people type', () => {
  it.each([
    ['integer', 42, [' 42 ', '+42', '042', '42.0', '“42”', '４２', '42\n', '\u200e42\u200b']],
    ['integer', 1000, ['1,000', '1 000', '1\u202f000', '1’000', '1_000', '1e3', '1,000.00']],
    ['integer', -1234567, ['−1,234,567', '-1.234.567', '- 12,34,567']],
    ['integer', 9223372036854775807n, ['9,223,372,036,854,775,807']],
    ['integer', -9223372036854775808n, ['-9223372036854775808']],
    ['float', 1234.5, ['1234.5', '1,234.5', '1.234,5', '1234,5', '1 234,50', '1.2345e+3']],
    ['float', 0.125, ['.125', '0,125', '0.125']],
    ['float', 1.125, ['1.125']],
    ['boolean', true, ['true', 'TRUE', ' Yes ', '1', '"true"']],
    ['boolean', false, ['False', 'no', '0']],
    ['string', 'paid', [' paid ', '"paid"', '“paid”', '„paid“', '‘paid’', "'paid'", '«paid»']],
    ['string', "O'Brien", ['O’Brien', "O'Brien", '“O’Brien”', '‘O’Brien’']],
    ['string', 'O’Brien', ['"O’Brien"']],
    ['string', ' two\nlines ', ['" two\\nlines "']],
    ['string', 'C:\\Users', ['C:\\Users', '"C:\\Users"']],
    ['string', '"a" and "b"', ['"a" and "b"', '“a” and “b”']],
    ['string', '', ['""', '“”']],
    ['string', '007', ['007']],
    [
      'datetime',
      '2027-01-07T00:00:00.000Z',
      ['2027-01-07', ' 2027/1/7', '7 Jan 2027', 'January 7, 2027'],
    ],
    ['datetime', '2026-12-25T00:00:00.000Z', ['25/12/2026', '12/25/2026', '25.12.2026']],
    [
      'datetime',
      '2027-01-07T14:05:00.000Z',
      [
        '2027-01-07 14:05',
        '"2027-01-07T14:05:00.000+00:00"',
        '2027-01-07T19:35+05:30',
        '2027-01-07 06:05:00 -0800',
        '7 Jan 2027, 2:05 PM UTC',
      ],
    ],
  ])('for a %s gives %p', (type, value, spellings) => {
    expect(spellings.map((typed) => read(type, typed))).toEqual(spellings.map(() => value));
  });

  it.each([
    ['string', 'empty', ['', '  ', '\u200b']],
    ['string', 'tooLong', ['x'.repeat(MAX_FILTER_TEXT + 1)]],
    ['integer', 'ambiguousSeparator', ['1.000', '1000,000', '1,00', '1,0000']],
    ['float', 'ambiguousSeparator', ['1,000', '-12,500']],
    ['integer', 'notWhole', ['5.5', '1,5', '1e-1', '9007199254740992.5']],
    ['integer', 'notNumber', ['abc', '-', '1,2,3', '0x10', '10²', '4 2', '1,000,5']],
    ['float', 'notNumber', ['NaN', 'Infinity', '.', '1.2.3', '$5']],
    ['integer', 'outOfRange', ['9223372036854775808', '1e30', '9'.repeat(400)]],
    ['float', 'outOfRange', ['1e999']],
    ['boolean', 'notBoolean', ['maybe', 'null']],
    ['datetime', 'ambiguousDayOrder', ['07/01/2027', '1.7.27']],
    ['datetime', 'noSuchDate', ['2027-02-29', '2027-13-01', '7 Foo 2027']],
    ['datetime', 'notDate', ['yesterday', '1767225600', '2027-01-07 25:00', '2027-01']],
  ])('for a %s is refused as %s', (type, problem, spellings) => {
    expect(spellings.map((typed) => read(type, typed))).toEqual(spellings.map(() => ({ problem })));
  });

  it('is matched to an enum’s element, unless two differ only in case', () => {
    const elements = ['paid', 'new', 'NEW'];
    expect(
      ['PAID', 'NEW', 'New', 'lost'].map((typed) => read('string', typed, { elements })),
    ).toEqual(['paid', 'NEW', { problem: 'notElement' }, { problem: 'notElement' }]);
  });

  it('is flagged where a quote inside the value was straightened', () => {
    const typed = ['O’Brien', '“paid”', '"O’Brien"', '"a\\nb"'];
    expect(typed.filter(straightensQuotes)).toEqual(['O’Brien']);
  });
});

it('takes "equal" to a day for all of that day, and asks "not equal" for a time', () => {
  expect(readClause(fieldOf('datetime'), 'equal', '2027-01-07').value.conditions).toEqual([
    { field: 'f', operator: 'greaterThan', value: '2027-01-06T23:59:59.999Z' },
    { field: 'f', operator: 'lessThan', value: '2027-01-08T00:00:00.000Z' },
  ]);
  expect(readClause(fieldOf('datetime'), 'notEqual', '2027-01-07')).toEqual({
    problem: 'needsTime',
  });
});

it('reads any 64-bit integer exactly, however its digits are grouped', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'fr-FR', 'de-CH', 'sv-SE');
  fc.assert(
    fc.property(
      fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n),
      fc.nat(18),
      locales,
      (large, cut, locale) => {
        const integer = large / 10n ** BigInt(cut);
        expect(String(read('integer', integer.toLocaleString(locale)))).toBe(String(integer));
      },
    ),
    SEEDED,
  );
});

it('reads any value exactly as a document shows it', () => {
  const shown = fc.oneof(
    fc.tuple(fc.constant('string'), fc.string({ unit: 'binary' })),
    fc.tuple(
      fc.constant('float'),
      fc.double({ noNaN: true, noDefaultInfinity: true }).map((figure) => figure + 0),
    ),
    fc.tuple(
      fc.constant('datetime'),
      fc.integer({ min: -5e12, max: 5e13 }).map((at) => new Date(at).toISOString()),
    ),
  );
  fc.assert(
    fc.property(shown, ([type, value]) => {
      expect(read(type, JSON.stringify(value))).toBe(value);
    }),
    SEEDED,
  );
});

it('gives any text a problem, or a clause whose own text gives it again', () => {
  const scraps = [...'0159,.-+ eT:/"“”’\\\n', '000', '2027-01-07', ' 14:05', 'true', 'jan'];
  const types = fc.constantFrom('string', 'integer', 'float', 'boolean', 'datetime');
  fc.assert(
    fc.property(
      types,
      fc.string({ unit: fc.constantFrom(...scraps), maxLength: 6 }),
      (type, typed) => {
        const field = fieldOf(type);
        for (const operator of operatorsFor(field)) {
          const reading = readClause(field, operator, typed);
          const again = reading.value && readClause(field, operator, reading.value.text);
          expect(reading).toEqual(again ?? { problem: expect.any(String) });
        }
      },
    ),
    { ...SEEDED, numRuns: 1500 },
  );
});
