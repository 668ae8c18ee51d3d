import { useServers } from '@midwatch/state';
import { Screen } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { AdSlot, AdSlotSpacer } from '../../ads';
import { EmptyFleet } from '../components/EmptyFleet';
import { FleetHeader } from '../components/FleetHeader';
import { FleetViews } from '../components/FleetViews';
import { useFleetWatch } from '../useFleetWatch';

export function HomeScreen(): ReactNode {
  useFleetWatch();
  const hasServers = useServers().length > 0;
  return (
    <Screen>
      <FleetHeader />
      {hasServers ? <FleetViews /> : <EmptyFleet />}
      {!hasServers && <AdSlotSpacer />}
      <AdSlot />
    </Screen>
  );
}
