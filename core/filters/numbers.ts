import type { Reading } from './reading';

const INT64_LIMIT = BigInt('9223372036854775808');

/** Sign, whole part (in groups or not), decimal mark, fraction and exponent. */
const FIGURE =
  /^([+-]?) ?([1-9]\d{0,2}([,. '_])(?:\d{2,3}\3)*\d{3}|\d*)(?:([.,])(\d*))?(e[+-]?\d+)?$/i;

/** One separator before three digits marks thousands in some countries and decimals in others. */
const EITHER_WAY = /^[+-]? ?[1-9]\d{0,2}([.,])\d{3}$/;

interface Figure {
  whole: string;
  fraction: string;
  exponent: string;
}

export function readInteger(text: string): Reading<number | bigint> {
  const plain = inAscii(text);
  if (plain.match(EITHER_WAY)?.[1] === '.') return { problem: 'ambiguousSeparator' };
  const figure = splitFigure(plain);
  if (!figure) return { problem: 'notNumber' };

  const rounded = toNumber(figure);
  if (figure.exponent) {
    if (Math.abs(rounded) > Number.MAX_SAFE_INTEGER) return { problem: 'outOfRange' };
    return Number.isInteger(rounded) ? { value: rounded } : { problem: 'notWhole' };
  }
  if (/[1-9]/.test(figure.fraction)) return { problem: 'notWhole' };
  // In "1000,000" the comma is as likely a misplaced mark of thousands as a decimal one.
  if (figure.fraction && /^\D*\d+,\d+$/.test(plain)) return { problem: 'ambiguousSeparator' };
  if (Number.isSafeInteger(rounded)) return { value: rounded };
  const value = BigInt(figure.whole);
  return value >= -INT64_LIMIT && value < INT64_LIMIT ? { value } : { problem: 'outOfRange' };
}

export function readFloat(text: string): Reading<number> {
  const plain = inAscii(text);
  const separator = plain.match(EITHER_WAY)?.[1];
  if (separator === ',') return { problem: 'ambiguousSeparator' };
  // Documents show decimals with a point, so that is what one point means.
  if (separator === '.') return { value: Number(plain.replace(' ', '')) };

  const figure = splitFigure(plain);
  if (!figure) return { problem: 'notNumber' };
  const value = toNumber(figure);
  return Number.isFinite(value) ? { value } : { problem: 'outOfRange' };
}

function inAscii(text: string): string {
  return text
    .replace(/[＋-９]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/\s/g, ' ');
}

function splitFigure(text: string): Figure | null {
  const [, sign, whole = '', groupMark, decimalMark, fraction = '', exponent = ''] =
    text.match(FIGURE) ?? [];
  if (whole + fraction === '' || (groupMark && groupMark === decimalMark)) return null;
  return { whole: `${sign === '-' ? '-' : ''}0${whole.replace(/\D/g, '')}`, fraction, exponent };
}

function toNumber({ whole, fraction, exponent }: Figure): number {
  return Number(`${whole}.${fraction}0${exponent}`) || 0;
}
