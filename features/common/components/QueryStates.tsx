import { failureOf } from '@midwatch/core';
import { usePresence } from '@midwatch/state';
import { EmptyState, LoadingState, Notice } from '@midwatch/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { FailureNotice, FailureState } from './FailureViews';

interface QueryProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** For a query with no data yet: offline, failed or loading. */
export function QueryPlaceholder({
  query,
  loadingLabel,
}: QueryProps & { loadingLabel?: string }): ReactNode {
  const online = usePresence((presence) => presence.online);
  if (!online) return <EmptyState icon={WifiOff} title={t('offline')} detail={t('offlineEmpty')} />;
  if (!query.error || query.isFetching) return <LoadingState label={loadingLabel} />;
  return <FailureState failure={failureOf(query.error)} onRetry={() => query.refetch()} />;
}

/** Nothing while the phone is online. */
export function OfflineNotice(): ReactNode {
  const online = usePresence((presence) => presence.online);
  return !online && <Notice icon={WifiOff} title={t('offline')} detail={t('offlineStale')} />;
}

/** Above a query's data, when that could not be renewed. */
export function StaleNotice({ query }: QueryProps): ReactNode {
  const online = usePresence((presence) => presence.online);
  if (!online) return <OfflineNotice />;
  if (!query.error) return null;
  return (
    <FailureNotice
      title={t('refreshFailed')}
      failure={failureOf(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
