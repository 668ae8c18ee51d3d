import { useQueueAttentionCount } from '@midwatch/state';
import { formatNumber, Pill, SPACE, View } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { AdSlotSpacer } from '../../ads';
import { FleetQueues } from '../../queues';
import { FleetFailedRuns, useFleetFailedRunCount } from '../../runs';
import { t } from '../strings';
import { ServerCards } from './ServerCards';

const VIEWS = ['servers', 'queues', 'failedRuns'] as const;
type FleetView = (typeof VIEWS)[number];

export function FleetViews(): ReactNode {
  const [view, setView] = useState<FleetView>('servers');
  const footer = <AdSlotSpacer />;
  return (
    <>
      <ViewPills chosen={view} onChoose={setView} />
      <View flex={1}>
        {view === 'servers' && <ServerCards footer={footer} />}
        {view === 'queues' && <FleetQueues footer={footer} />}
        {view === 'failedRuns' && <FleetFailedRuns footer={footer} />}
      </View>
    </>
  );
}

interface ViewPillsProps {
  chosen: FleetView;
  onChoose: (view: FleetView) => void;
}

function ViewPills({ chosen, onChoose }: ViewPillsProps): ReactNode {
  const queues = useQueueAttentionCount();
  const counts: Partial<Record<FleetView, string>> = {
    queues: queues > 0 ? formatNumber(queues) : undefined,
    failedRuns: useFleetFailedRunCount(),
  };
  return (
    <View paddingBottom={2}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, gap: SPACE.sm }}
      >
        {VIEWS.map((view) => (
          <Pill
            key={view}
            label={t(view)}
            detail={counts[view]}
            selected={view === chosen}
            onPress={() => onChoose(view)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
