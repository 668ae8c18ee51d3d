/** Engines misread HTTP's obsolete forms, which lack either the century or the time zone. */
const YEAR_TIME_AND_ZONE = / \d{4} [\d:]{8} \S+$/;

/** The time in a header, or NaN. */
export function parseHttpDate(header = ''): number {
  return YEAR_TIME_AND_ZONE.test(header) ? Date.parse(header) : NaN;
}
