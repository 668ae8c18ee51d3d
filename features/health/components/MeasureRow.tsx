import { isSlowCheckDue, isTimeCheckSafe, MINUTE, type Server } from '@midwatch/core';
import { measureDrift, useRuntime, useSnapshot, useVerdict } from '@midwatch/state';
import { ActionRow, Row, useNow } from '@midwatch/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { t } from '../strings';

/** The only way that an old server is sent a time check. */
export function MeasureRow({ server }: { server: Server }): ReactNode {
  const runtime = useRuntime();
  const { version, timeCheck } = useSnapshot(server);
  const { stale } = useVerdict(server);
  const now = Math.max(useNow(MINUTE), timeCheck?.at ?? 0);
  const measuring = useMutation({ mutationFn: () => measureDrift(runtime, server) });

  if (server.kind === 'cloud' || version === null || isTimeCheckSafe(version) || stale) return null;
  if (!isSlowCheckDue(timeCheck, true, now)) {
    return <Row title={t('measureHung')} subtitle={t('measureHungDetail')} />;
  }
  return (
    <ActionRow
      title={t('measure')}
      subtitle={t('measureRisk')}
      busy={measuring.isPending}
      onPress={measuring.mutate}
    />
  );
}
