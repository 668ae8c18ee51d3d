import { TOTAL_CAP } from '@midwatch/core';
import { formatNumber } from '@midwatch/ui';
import { t } from './strings';

/** A server's total, which reads "5,000+" where the server stopped counting. */
export function formatTotal(total: number): string {
  return total === TOTAL_CAP ? t('atLeast', { total: formatNumber(total) }) : formatNumber(total);
}
