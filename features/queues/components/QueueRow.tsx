import { needsAttention, type QueueReport, SECOND } from '@midwatch/core';
import { formatNumber, Row, Sparkline, Text, useNow, useRoom, View } from '@midwatch/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { routes } from '../../common';
import { queueTitle, t } from '../strings';
import { rowText, toneOf } from '../words';

interface QueueRowProps {
  serverId: string;
  report: QueueReport;
  /** For a list that mixes servers. */
  serverName?: string;
  stale: boolean;
}

export const QueueRow = memo(function QueueRow({
  serverId,
  report,
  serverName,
  stale,
}: QueueRowProps): ReactNode {
  const now = useNow(30 * SECOND);
  const { narrow, cramped } = useRoom();
  // Beside the words on a small phone, the sparkline goes under the size to leave them room.
  const piled = narrow && !cramped;
  const { name, size, recent } = report;
  const queue = queueTitle(name);

  return (
    <Row
      testID="queue-row"
      title={serverName ? t('onServer', { queue, server: serverName }) : queue}
      subtitle={rowText(report, stale, now)}
      subtitleColor={needsAttention(report) && !stale ? 'degraded' : 'secondary'}
      onPress={() => router.navigate(routes.queue(serverId, { name }))}
    >
      {size !== null && (
        <View
          flexDirection={piled ? 'column-reverse' : cramped ? 'row-reverse' : 'row'}
          alignItems={piled ? 'flex-end' : 'center'}
          columnGap="sm"
        >
          {size > 0 && <Sparkline points={recent} tone={stale ? 'secondary' : toneOf(report)} />}
          <Text
            variant="value"
            color={stale || size === 0 ? 'secondary' : 'text'}
            flexShrink={0}
            minWidth={cramped ? 0 : 44}
            textAlign="right"
          >
            {formatNumber(size)}
          </Text>
        </View>
      )}
    </Row>
  );
});
