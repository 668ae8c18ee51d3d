import type { Server } from '@midwatch/core';
import { useContentPadding, usePullToRefresh, View } from '@midwatch/ui';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useStandings } from '../standings';
import { useRefreshFleet } from '../useRefreshFleet';
import { FleetNotices } from './FleetNotices';
import { ServerCard } from './ServerCard';

/** Launch draws only about a screenful, however large the fleet. */
const FIRST_CARDS = 4;
const SCREENS_MOUNTED = 3;

const renderCard = ({ item }: { item: Server }): ReactElement => <ServerCard server={item} />;

/** Not a FlashList, which moves re-sorted rows on screen but not in the reading and focus order. */
export function ServerCards({ footer }: { footer: ReactElement }): ReactNode {
  const servers = useStandings((standings) => standings.map(({ server }) => server));
  return (
    <FlatList
      {...usePullToRefresh(useRefreshFleet())}
      data={servers}
      renderItem={renderCard}
      initialNumToRender={FIRST_CARDS}
      windowSize={SCREENS_MOUNTED}
      ListHeaderComponent={FleetNotices}
      ItemSeparatorComponent={Gap}
      ListFooterComponent={footer}
      contentContainerStyle={useContentPadding()}
    />
  );
}

function Gap(): ReactNode {
  return <View height={10} />;
}
