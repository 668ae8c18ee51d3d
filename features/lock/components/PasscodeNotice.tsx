import { dismissPasscodeNotice, useRuntime } from '@midwatch/state';
import { Notice, ScreenFooter } from '@midwatch/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { t } from '../strings';

/** Stays under whatever screen is open until it is dismissed: a toast could go unseen. */
export function PasscodeNotice(): ReactNode {
  const runtime = useRuntime();
  return (
    <ScreenFooter>
      <Notice
        tone="degraded"
        icon={LockOpen}
        title={t('noPasscode')}
        detail={t('noPasscodeDetail')}
        action={{ label: t('dismiss'), onPress: () => dismissPasscodeNotice(runtime) }}
      />
    </ScreenFooter>
  );
}
