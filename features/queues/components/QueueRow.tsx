import { needsAttention, type QueueReport, SECOND } from '@midwatch/core';
import { formatNumber, Row, Sparkline, Text, useNow } from '@midwatch/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { routes } from '../../common';
import { queueTitle, t } from '../strings';
import { lastVisitText, newFailuresText, readingText, toneOf } from '../words';

interface QueueRowProps {
  serverId: string;
  report: QueueReport;
  /** For a list that mixes servers. */
  serverName?: string;
  stale?: boolean;
}

export const QueueRow = memo(function QueueRow({
  serverId,
  report,
  serverName,
  stale,
}: QueueRowProps): ReactNode {
  const now = useNow(30 * SECOND);
  const { name, size, recent } = report;
  const queue = queueTitle(name);
  const facts = [
    readingText(report),
    lastVisitText(report, now),
    newFailuresText(report),
    stale && t('stale'),
  ];

  return (
    <Row
      testID="queue-row"
      title={serverName ? t('onServer', { queue, server: serverName }) : queue}
      subtitle={facts.filter(Boolean).join(' · ')}
      subtitleColor={needsAttention(report) && !stale ? 'degraded' : 'secondary'}
      onPress={() => router.push(routes.queue(serverId, { name }))}
    >
      {size ? <Sparkline points={recent} tone={stale ? 'secondary' : toneOf(report)} /> : null}
      {size !== null && (
        <Text
          variant="value"
          color={stale || size === 0 ? 'secondary' : 'text'}
          minWidth={40}
          textAlign="right"
        >
          {formatNumber(size)}
        </Text>
      )}
    </Row>
  );
});
