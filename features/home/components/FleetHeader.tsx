import { countFleet } from '@midwatch/core';
import { useServers } from '@midwatch/state';
import { Badge, IconButton, NavBar, NavBarIcons, Text, usePullToRefresh, View } from '@midwatch/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { routes } from '../../common';
import { useStandings } from '../standings';
import { t } from '../strings';
import { useRefreshFleet } from '../useRefreshFleet';
import { FleetBar } from './FleetBar';

/** In points of text size. Below it the title shares the top bar, to leave the cards more room. */
const SHORT_SCREEN = 700;

export function FleetHeader(): ReactNode {
  const hasServers = useServers().length > 0;
  const { refreshing, onRefresh } = usePullToRefresh(useRefreshFleet());
  const { height, fontScale } = useWindowDimensions();
  const short = height / fontScale < SHORT_SCREEN;
  const title = (
    <Text variant={short ? 'title' : 'largeTitle'} role="heading" aria-level={1} numberOfLines={1}>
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
      <Text variant="headline" fontVariant={['tabular-nums']}>
        {t('count', { healthy, total })}
      </Text>
      {healthyWithNote > 0 && (
        <Text variant="caption">{t('withNote', { count: healthyWithNote })}</Text>
      )}
      {stale && <Badge label={t('stale')} tone="secondary" />}
    </View>
  );
}
