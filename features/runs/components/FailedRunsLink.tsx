import { type Server, totalRuns } from '@midwatch/core';
import { countFirst, type CountReading, useCountReading, useRuntime } from '@midwatch/state';
import { dotted, formatDateTime, Row, type Tone } from '@midwatch/ui';
import { router } from 'expo-router';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useEffect } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { amountValues, listNames } from '../words';

function summarise(
  reading: CountReading,
): { title: string; subtitle?: string; iconColor: Tone } | null {
  if (reading.state === 'counting') return null;
  if (reading.state === 'unread') return { title: t('runsUnread'), iconColor: 'secondary' };

  const { functions, takenAt } = reading.counts;
  const counted = functions.filter(({ tally }) => tally);
  const unread = functions.filter(({ failure }) => failure).map(({ fn }) => fn.name);
  const subtitle = dotted(
    reading.silence && t('countedAt', { time: formatDateTime(takenAt) }),
    unread.length > 0 && t('notCounted', { names: listNames(unread) }),
  );
  const [failed, stuck] = [totalRuns(counted, 'failed'), totalRuns(counted, 'stuck')];
  if (failed.count > 0)
    return { title: t('failedInDay', amountValues(failed)), subtitle, iconColor: 'down' };
  if (stuck.count > 0)
    return { title: t('withoutResult', amountValues(stuck)), subtitle, iconColor: 'degraded' };
  return unread.length > 0
    ? { title: t('someRunsUnread'), subtitle, iconColor: 'secondary' }
    : null;
}

interface FailedRunsLinkProps {
  server: Server;
  /** For a card that already says why nothing can be read. */
  onlyIfRead: boolean;
}

/** A row that opens the server's failed runs. It is absent while none is known of. */
export function FailedRunsLink({ server, onlyIfRead }: FailedRunsLinkProps): ReactNode {
  const runtime = useRuntime();
  useEffect(() => countFirst(runtime, server.id), [runtime, server.id]);
  const reading = useCountReading(server);
  const summary = summarise(reading);
  if (!summary || (onlyIfRead && reading.state !== 'read')) return null;
  return (
    <Row
      {...summary}
      testID="failed-runs-link"
      icon={ZapOff}
      onPress={() => router.navigate(routes.failedRuns(server.id, {}))}
    />
  );
}
