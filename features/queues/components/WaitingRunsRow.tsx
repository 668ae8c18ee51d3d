import { SECOND, type Server } from '@midwatch/core';
import { useWaitingRuns } from '@midwatch/state';
import { formatDuration, Row, Text, useNow } from '@midwatch/ui';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { describeFailure, formatAmount, routes } from '../../common';
import { t } from '../strings';

function describeRuns(runs: ReturnType<typeof useWaitingRuns>, now: number): string | undefined {
  if (runs.state === 'counting') return t('counting');
  if (runs.state === 'unread') return describeFailure(runs.failure).title;
  if (runs.oldestAt !== null) {
    return t('oldestRun', { duration: formatDuration(now - runs.oldestAt, 'long') });
  }
  return runs.count === 0 && !runs.atLeast ? t('noWaitingRuns') : undefined;
}

export function WaitingRunsRow({ server }: { server: Server }): ReactNode {
  const runs = useWaitingRuns(server);
  const now = useNow(5 * SECOND);
  return (
    <Row
      icon={Hourglass}
      title={t('waitingRuns')}
      subtitle={describeRuns(runs, now)}
      onPress={() => router.navigate(routes.waitingRuns(server.id))}
    >
      {runs.state === 'read' && runs.count > 0 && <Text variant="value">{formatAmount(runs)}</Text>}
    </Row>
  );
}
