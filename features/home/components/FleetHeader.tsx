import { countFleet } from '@midwatch/core';
import { useServers } from '@midwatch/state';
import {
  Badge,
  IconButton,
  NavBar,
  NavBarIcons,
  Text,
  usePullToRefresh,
  useRoom,
  View,
} from '@midwatch/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { useStandings } from '../standings';
import { t } from '../strings';
import { useRefreshFleet } from '../useRefreshFleet';
import { FleetBar } from './FleetBar';

export function FleetHeader(): ReactNode {
  const hasServers = useServers().length > 0;
  const { refreshing, onRefresh } = usePullToRefresh(useRefreshFleet());
  // On a short screen the title shares the top bar, to leave the cards more room.
  const { short } = useRoom();
  const title = (
    <Text
      variant={short ? 'title' : 'largeTitle'}
      role="heading"
      aria-level={1}
      maxFontSizeMultiplier={1.5}
    >
      {t('title')}
    </Text>
  );
  return (
    <>
      <NavBar
        leading={short && title}
        trailing={
          <NavBarIcons>
            {hasServers && (
              <IconButton
                label={t('refresh')}
                icon={RefreshCw}
                busy={refreshing}
                onPress={onRefresh}
              />
            )}
            <IconButton
              label={t('addServer')}
              icon={Plus}
              onPress={() => router.navigate(routes.addServer)}
            />
            <IconButton
              label={t('settings')}
              icon={Settings}
              onPress={() => router.navigate(routes.settings)}
            />
          </NavBarIcons>
        }
      />
      <View paddingHorizontal="lg" paddingBottom={6} gap="xs">
        {!short && title}
        <FleetCount />
        <FleetBar />
      </View>
    </>
  );
}

function FleetCount(): ReactNode {
  const { healthy, total, healthyWithNote, stale } = useStandings(countFleet);
  return (
    <View
      testID="fleet-count"
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      columnGap="sm"
      minHeight={26}
    >
      <Text variant="headline" fontVariant={['tabular-nums']} maxWidth="100%">
        {t('count', { healthy, total })}
      </Text>
      {healthyWithNote > 0 && (
        <Text variant="caption">{t('withNote', { count: healthyWithNote })}</Text>
      )}
      {stale && <Badge label={t('stale')} tone="secondary" />}
    </View>
  );
}
