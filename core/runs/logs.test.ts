import fc from 'fast-check';
import { readCause } from '../causes';
import { MASK } from '../masking';
import { findInLog, lineHolding, MOST_LOG_MATCHES, splitAtMatches } from './findInLog';
import { cutIntoRows, LOG_ROW_CHARS, LOG_ROW_LINES } from './logRows';

const textsOf = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

const awkwardLog = fc
  .array(
    fc.tuple(
      fc.constantFrom('x', ' ', '\n', ',', '🔥', `${MASK}y`, 'a line\n'),
      fc.integer({ min: 1, max: 400 }),
    ),
    { maxLength: 8 },
  )
  .map((parts) => parts.map(([part, times]) => part.repeat(times)).join(''));

describe('cutting a log into rows', () => {
  test('loses nothing, keeps rows small and splits no character or mask', () => {
    fc.assert(
      fc.property(awkwardLog, (log) => {
        const rows = cutIntoRows(log);
        const texts = textsOf(log, rows);
        const rejoined = texts.map((text, at) =>
          at > 0 && rows[at].start > rows[at - 1].end ? `\n${text}` : text,
        );
        expect(rejoined.join('')).toBe(log.trimEnd());
        const faulty = texts.filter(
          (text) =>
            text.length > LOG_ROW_CHARS ||
            text.split('\n').length > LOG_ROW_LINES ||
            !text.isWellFormed() ||
            text.replaceAll(MASK, '').includes('•'),
        );
        expect(faulty).toEqual([]);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('cuts one line of 1,000,000 characters', () => {
    const log = 'x'.repeat(1_000_000);
    const rows = cutIntoRows(log);
    expect(rows).toHaveLength(Math.ceil(1_000_000 / LOG_ROW_CHARS));
    expect(textsOf(log, rows).join('')).toBe(log);
  });

  test('gives a blank log no rows', () => {
    expect(cutIntoRows(' \n\n')).toEqual([]);
  });
});

describe('finding in a log', () => {
  const found = (log, sought) => textsOf(log, findInLog(log, sought));

  test.each([
    ['in any letter case', 'İİ Timeout, TIMEOUT', 'timeout', ['Timeout', 'TIMEOUT']],
    ['as plain text', 'a.*(b[0]\\ axxb', '.*(b[0]\\', ['.*(b[0]\\']],
    ['without the space that a keyboard adds', 'order:8841', ' order ', ['order']],
    ['with curled quotes', `reading 'id' of "user"`, '‘id’ of “user”', [`'id' of "user"`]],
    ['nothing for a blank', 'a b', ' ', []],
  ])('matches %s', (_, log, sought, expected) => {
    expect(found(log, sought)).toEqual(expected);
  });

  test('stops counting in a log full of matches', () => {
    expect(findInLog('x'.repeat(1_000_000), 'x')).toHaveLength(MOST_LOG_MATCHES);
  });

  test('marks a match that runs from one row into the next', () => {
    const log = `${'x'.repeat(LOG_ROW_CHARS - 3)}needle${'x'.repeat(10)}`;
    const matches = findInLog(log, 'needle');
    const pieces = cutIntoRows(log).flatMap((row) => splitAtMatches(row, matches));
    expect(textsOf(log, pieces).join('')).toBe(log);
    expect(
      textsOf(
        log,
        pieces.filter(({ match }) => match),
      ),
    ).toEqual(['nee', 'dle']);
  });

  test('finds the line that a headline came from', () => {
    const errors = 'Traceback (most recent call last):\n  File "main.py", line 4\n[3] KeyError: 1';
    expect(textsOf(errors, [lineHolding(errors, 'KeyError: 1')])).toEqual(['[3] KeyError: 1']);
    expect(lineHolding(errors, '')).toBeNull();
  });

  test.each([
    ['ZodError: [', '\n  {\n    "message": "Required"\n  }\n]\n    at read (/a.js:1:1)'],
    ['{"msg":"charge failed","err":"card declined"}', ''],
  ])('finds where a headline of several parts starts: %s', (line, rest) => {
    const errors = `charge begun\n${line}${rest}`;
    expect(textsOf(errors, [lineHolding(errors, readCause({ errors }).headline)])).toEqual([line]);
  });
});
