import { needsAttention, type QueueReport, SECOND } from '@midwatch/core';
import { formatNumber, Row, Sparkline, Text, useNow, View } from '@midwatch/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { routes } from '../../common';
import { queueTitle, t } from '../strings';
import { rowText, toneOf } from '../words';

/** Below this, the sparkline goes under the size to leave the words room. */
const SIDE_BY_SIDE_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < SIDE_BY_SIDE_WIDTH;
  const { name, size, recent } = report;
  const queue = queueTitle(name);

  return (
    <Row
      testID="queue-row"
      title={serverName ? t('onServer', { queue, server: serverName }) : queue}
      subtitle={rowText(report, stale, now)}
      subtitleColor={needsAttention(report) && !stale ? 'degraded' : 'secondary'}
      onPress={() => router.push(routes.queue(serverId, { name }))}
    >
      {size !== null && (
        <View
          flexDirection={isNarrow ? 'column-reverse' : 'row'}
          alignItems={isNarrow ? 'flex-end' : 'center'}
          columnGap="sm"
        >
          {size > 0 && <Sparkline points={recent} tone={stale ? 'secondary' : toneOf(report)} />}
          <Text
            variant="value"
            color={stale || size === 0 ? 'secondary' : 'text'}
            flexShrink={0}
            minWidth={44}
            textAlign="right"
          >
            {formatNumber(size)}
          </Text>
        </View>
      )}
    </Row>
  );
});
