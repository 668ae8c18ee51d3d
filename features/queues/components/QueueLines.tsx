import {
  currentReports,
  isHeldUp,
  needsAttention,
  type QueueReport,
  SECOND,
  type Server,
} from '@midwatch/core';
import { useQueueOverview } from '@midwatch/state';
import { Sparkline, Text, useNow, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { queueTitle, t } from '../strings';
import { heldUpText, newFailuresText } from '../words';

const QUEUES_NAMED = 3;

/** The queues that need attention, worst first, as lines of a card. Nothing if there are none. */
export function QueueLines({ server }: { server: Server }): ReactNode {
  const overview = useQueueOverview(server);
  const troubled = currentReports(overview).filter(needsAttention);
  if (troubled.length === 0) return null;

  return (
    <View gap={2}>
      {troubled.slice(0, QUEUES_NAMED).map((report) => (
        <QueueTrouble key={report.name} stale={overview.stale} report={report} />
      ))}
      {troubled.length > QUEUES_NAMED && (
        <Text variant="caption">{t('moreQueues', { count: troubled.length - QUEUES_NAMED })}</Text>
      )}
    </View>
  );
}

function QueueTrouble({ report, stale }: { report: QueueReport; stale: boolean }): ReactNode {
  const now = useNow(30 * SECOND);
  const color = stale ? 'secondary' : 'text';
  const failures = newFailuresText(report);
  const hasMoved = report.recent.some(({ size }) => size !== report.size);

  return (
    <>
      {isHeldUp(report) && (
        <View flexDirection="row" alignItems="center" gap="sm">
          <Text flex={1} color={color}>
            {heldUpText(report, now)}
          </Text>
          {hasMoved && <Sparkline points={report.recent} tone={stale ? 'secondary' : 'degraded'} />}
        </View>
      )}
      {failures && (
        <Text color={color}>{t('lineFailures', { queue: queueTitle(report.name), failures })}</Text>
      )}
    </>
  );
}
