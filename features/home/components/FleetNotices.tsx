import { isEveryHostSilent } from '@midwatch/core';
import {
  dismissStorageTrouble,
  usePresence,
  useRuntime,
  useStorageTroubles,
} from '@midwatch/state';
import { Notice, View } from '@midwatch/ui';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { OfflineNotice } from '../../common';
import { useStandings } from '../standings';
import { t } from '../strings';

export function FleetNotices(): ReactNode {
  const runtime = useRuntime();
  const online = usePresence((presence) => presence.online);
  const allSilent = useStandings(isEveryHostSilent);
  const troubles = useStorageTroubles();
  if (online && !allSilent && troubles.length === 0) return null;
  return (
    <View gap={10} paddingBottom={10}>
      <OfflineNotice />
      {online && allSilent && (
        <Notice
          icon={WifiOff}
          tone="degraded"
          title={t('allSilent')}
          detail={t('allSilentDetail')}
        />
      )}
      {troubles.map((trouble) => (
        <Notice
          key={trouble}
          icon={HardDrive}
          tone="degraded"
          title={t(trouble)}
          detail={t(`${trouble}Detail`)}
          action={{ label: t('dismiss'), onPress: () => dismissStorageTrouble(runtime, trouble) }}
        />
      ))}
    </View>
  );
}
