import { EmptyState, Screen } from '@midwatch/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { goHome } from '../../common';
import { t } from '../strings';

export function UnknownLinkScreen(): ReactNode {
  return (
    <Screen justifyContent="center">
      <EmptyState
        icon={Compass}
        title={t('unknownTitle')}
        detail={t('unknownDetail')}
        action={{ label: t('goToFleet'), onPress: goHome }}
      />
    </Screen>
  );
}

/** Shows nothing of the error, whose text could hold a server's data. */
export function CrashedScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function leave(): void {
    goHome();
    void retry();
  }
  return (
    <Screen justifyContent="center">
      <EmptyState
        icon={TriangleAlert}
        tone="down"
        title={t('crashedTitle')}
        detail={t('crashedDetail')}
        action={{ label: t('goToFleet'), onPress: leave }}
      />
    </Screen>
  );
}
