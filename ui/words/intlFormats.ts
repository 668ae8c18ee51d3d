/** An Intl format is slow to make, so each is made once, when first needed. */
function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

function timeFormat(options: Intl.DateTimeFormatOptions): (at: number) => string {
  const format = once(() => new Intl.DateTimeFormat('en-GB', options));
  return (at) => format().format(at);
}

const CLOCK = { hour: '2-digit', minute: '2-digit' } as const;
const DAY_OF_YEAR = { day: 'numeric', month: 'short' } as const;

/** 14:05 */
export const formatClock = timeFormat(CLOCK);
/** 14:05:09 */
export const formatClockSeconds = timeFormat({ ...CLOCK, second: '2-digit' });
/** 17 Jan 2027 */
export const formatDate = timeFormat({ ...DAY_OF_YEAR, year: 'numeric' });
/** 17 Jan, 14:05 */
export const formatDateTime = timeFormat({ ...DAY_OF_YEAR, ...CLOCK });

const numberFormat = once(() => new Intl.NumberFormat('en', { maximumFractionDigits: 1 }));

/** 4,210 */
export function formatNumber(value: number): string {
  return numberFormat().format(value);
}
