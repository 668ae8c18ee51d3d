import { IconButton, NavBarIcons } from '@midwatch/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { t } from '../strings';

export function RefreshButton({
  query,
}: {
  query: { isFetching: boolean; refetch: () => unknown };
}): ReactNode {
  return (
    <NavBarIcons>
      <IconButton
        label={t('refresh')}
        icon={RefreshCw}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </NavBarIcons>
  );
}
