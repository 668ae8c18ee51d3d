import { usePresence } from '@midwatch/state';
import { Notice } from '@midwatch/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { t } from '../strings';

export function OfflineNotice(): ReactNode {
  const online = usePresence((presence) => presence.online);
  return !online && <Notice icon={WifiOff} title={t('offline')} detail={t('offlineDetail')} />;
}
