import { lacksHealthScope } from '@midwatch/core';
import {
  refreshServers,
  renewHealth,
  useRuntime,
  useSnapshot,
  watchServerClosely,
} from '@midwatch/state';
import { Button, Screen, ScrollBody, Section, usePullToRefresh } from '@midwatch/ui';
import { useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useCallback, useEffect } from 'react';
import { OfflineNotice, useRouteServer } from '../../common';
import { ServerQueues } from '../../queues';
import { CertificateRow } from '../components/CertificateRow';
import { DriftRow } from '../components/DriftRow';
import { MeasureRow } from '../components/MeasureRow';
import { ScopeCard } from '../components/ScopeCard';
import { Services } from '../components/Services';
import { Summary } from '../components/Summary';
import { t } from '../strings';

export function HealthScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const { services } = useSnapshot(server);
  const refresh = (): Promise<void> => refreshServers(runtime, [server]);
  const { refreshing, onRefresh } = usePullToRefresh(refresh);

  useEffect(() => void renewHealth(runtime, server), [runtime, server]);
  useFocusEffect(useCallback(() => watchServerClosely(runtime, server.id), [runtime, server.id]));

  return (
    <Screen>
      <ScrollBody onRefresh={refresh}>
        <OfflineNotice />
        <Summary server={server} />
        {lacksHealthScope(services) ? (
          <ScopeCard server={server} />
        ) : (
          <>
            <Services server={server} />
            <ServerQueues server={server} />
            <Section title={t('certificateAndClock')}>
              <CertificateRow server={server} />
              <DriftRow server={server} />
              <MeasureRow server={server} />
            </Section>
          </>
        )}
        <Button
          look="quiet"
          icon={RefreshCw}
          label={t('refresh')}
          busy={refreshing}
          onPress={onRefresh}
        />
      </ScrollBody>
    </Screen>
  );
}
