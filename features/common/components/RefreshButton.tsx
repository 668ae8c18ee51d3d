import { IconButton, NavBarIcons } from '@midwatch/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { t } from '../strings';

/** Stands beside a screen's title, without making that line taller. */
export function RefreshButton(props: { busy: boolean; onPress: () => void }): ReactNode {
  return (
    <NavBarIcons marginVertical={-6}>
      <IconButton label={t('refresh')} icon={RefreshCw} {...props} />
    </NavBarIcons>
  );
}
