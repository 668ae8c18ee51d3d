import { needsAttention, type QueueReport } from '@midwatch/core';
import { ActionRow } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';
import { QueueRow } from './QueueRow';

interface FoldedQueueRowsProps {
  serverId: string;
  stale: boolean;
  reports: QueueReport[];
}

function isIdle(report: QueueReport): boolean {
  return report.size === 0 && !needsAttention(report);
}

/** A row for each queue, with the empty ones folded away at the end. */
export function FoldedQueueRows({ serverId, reports, stale }: FoldedQueueRowsProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const idle = reports.filter(isIdle);
  // Where no size is known at all, that is said once above and not on each row.
  const anySize = reports.some(({ size }) => size !== null);
  const busy = reports.filter((report) => (anySize ? !isIdle(report) : needsAttention(report)));
  const listed = unfolded ? [...busy, ...idle] : busy;

  return (
    <>
      {listed.map((report) => (
        <QueueRow key={report.name} serverId={serverId} report={report} stale={stale} />
      ))}
      {idle.length > 0 && (
        <ActionRow
          title={unfolded ? t('hideEmpty') : t('showEmpty', { count: idle.length })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
