import {
  currentReports,
  isBacklog,
  isHeldUp,
  type QueueReport,
  SECOND,
  type Server,
} from '@midwatch/core';
import { useQueueOverview } from '@midwatch/state';
import { Sparkline, Text, useNow, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { queueTitle, t } from '../strings';
import { heldUpText, newFailuresText } from '../words';

const MOST_LINES = 3;

interface QueueLinesProps {
  server: Server;
  /** Backlogs are reasons for the status. Notes are trouble that leaves it as it is. */
  only: 'backlogs' | 'notes';
}

/** The queues that need attention, worst first, as lines of a card. Nothing if there are none. */
export function QueueLines({ server, only }: QueueLinesProps): ReactNode {
  const overview = useQueueOverview(server);
  const reports = currentReports(overview);
  const heldUpLine = (report: QueueReport): ReactNode => (
    <HeldUpLine key={report.name} report={report} stale={overview.stale} />
  );
  const backlogs = reports.filter(isBacklog).map(heldUpLine);
  const notes = [
    ...reports.filter((report) => isHeldUp(report) && !isBacklog(report)).map(heldUpLine),
    ...reports.flatMap(failuresLine),
  ];
  const lines = only === 'backlogs' ? backlogs : notes;

  return (
    <>
      {lines.slice(0, MOST_LINES)}
      {lines.length > MOST_LINES && (
        <Text variant="caption">{t('moreLines', { count: lines.length - MOST_LINES })}</Text>
      )}
    </>
  );
}

function failuresLine(report: QueueReport): ReactNode[] {
  const failures = newFailuresText(report);
  if (!failures) return [];
  return [
    <Text key={`${report.name}/failures`} color="secondary">
      {t('lineFailures', { queue: queueTitle(report.name), failures })}
    </Text>,
  ];
}

function HeldUpLine({ report, stale }: { report: QueueReport; stale: boolean }): ReactNode {
  const now = useNow(30 * SECOND);
  const hasMoved = report.recent.some(({ size }) => size !== report.size);
  return (
    <View flexDirection="row" alignItems="center" gap="sm">
      <Text flex={1} color={isBacklog(report) && !stale ? 'text' : 'secondary'}>
        {heldUpText(report, now)}
      </Text>
      {hasMoved && <Sparkline points={report.recent} tone={stale ? 'secondary' : 'degraded'} />}
    </View>
  );
}
