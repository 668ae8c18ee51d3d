import type { QueueOverview } from '@midwatch/core';
import { usePresence } from '@midwatch/state';
import { Notice } from '@midwatch/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineNotice, routes, useRouteServer } from '../../common';
import { t } from '../strings';
import { coverageWords } from '../words';

/** Why figures are missing or stale. Nothing while they are whole and current. */
export function CoverageNotice({ overview }: { overview: QueueOverview }): ReactNode {
  const server = useRouteServer();
  const online = usePresence((presence) => presence.online);
  const missing = coverageWords(overview.coverage);
  const seeHealth = {
    label: t('seeHealth'),
    onPress: () => router.dismissTo(routes.health(server.id)),
  };

  if (!online) return <OfflineNotice />;
  if (missing)
    return <Notice {...missing} action={'failure' in overview.coverage ? seeHealth : undefined} />;
  return overview.stale && <Notice title={t('staleFigures')} detail={t('staleDetail')} />;
}
