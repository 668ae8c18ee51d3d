import { type Amount, TOTAL_CAP } from '@midwatch/core';
import { formatNumber } from '@midwatch/ui';
import { t } from './strings';

/** "19", or "19+" where there may be more. */
export function formatAmount({ count, atLeast }: Amount): string {
  return atLeast ? t('atLeast', { count }) : formatNumber(count);
}

/** A server's total, which reads "5,000+" where the server stopped counting. */
export function formatTotal(count: number): string {
  return formatAmount({ count, atLeast: count === TOTAL_CAP });
}
