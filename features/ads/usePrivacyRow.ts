import { usePrivacyChoices } from '@midwatch/state';
import { type Action, showToast } from '@midwatch/ui';
import { t } from './strings';

/** The row that the ad's menu and Settings share, or null if there are no choices to offer. */
export function usePrivacyRow(): (Action & { title: string; subtitle: string }) | null {
  const showChoices = usePrivacyChoices();
  return (
    showChoices && {
      title: t('privacy'),
      label: t('privacy'),
      subtitle: t('privacyDetail'),
      onPress: async () => {
        if (!(await showChoices())) showToast(t('privacyFailed'), 'error');
      },
    }
  );
}
