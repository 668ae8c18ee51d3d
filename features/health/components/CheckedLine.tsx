import { SECOND, type Server } from '@midwatch/core';
import { useSnapshot, useVerdict } from '@midwatch/state';
import { formatAgo, Text, useNow } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';

const SEPARATOR = ' · ';

/** "Self-hosted · checked 12 s ago", and "stale" where that applies. */
export function CheckedLine({ server, lead }: { server: Server; lead: string | null }): ReactNode {
  const { checkedAt } = useSnapshot(server);
  const { stale } = useVerdict(server);
  const now = useNow(5 * SECOND);
  const checked = checkedAt !== null && t('checked', { ago: formatAgo(checkedAt, now) });
  return (
    <Text variant="caption" flexShrink={1}>
      {[lead, checked].filter(Boolean).join(SEPARATOR)}
      {stale && SEPARATOR}
      {stale && (
        <Text variant="label" color="text">
          {t('stale')}
        </Text>
      )}
    </Text>
  );
}
