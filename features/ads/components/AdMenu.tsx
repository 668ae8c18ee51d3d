import { type AdProvider, sendAdEvent, useAdSlot, useRuntime } from '@midwatch/state';
import { ActionRow, Button, Group, Row, Sheet, showToast, Text } from '@midwatch/ui';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';
import { usePrivacyRow } from '../usePrivacyRow';

interface AdMenuProps {
  provider: AdProvider;
  open: boolean;
  onClose: () => void;
}

export function AdMenu({ provider, open, onClose }: AdMenuProps): ReactNode {
  const runtime = useRuntime();
  const showing = useAdSlot((slot) => slot.phase === 'showing');
  const privacyRow = usePrivacyRow();
  const [explaining, setExplaining] = useState(false);

  const closeAnd = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  async function report(): Promise<void> {
    sendAdEvent(runtime, { type: 'reported' });
    try {
      await provider.reportAd();
      showToast(t('reported'));
    } catch {
      showToast(t('reportFailed'), 'error');
    }
  }

  return (
    <>
      <Sheet title={t('options')} open={open} onClose={onClose}>
        <Group>
          <Row icon={Info} title={t('why')} onPress={closeAnd(() => setExplaining(true))} />
          {showing && (
            <ActionRow
              icon={Flag}
              title={t('report')}
              subtitle={t('reportDetail')}
              onPress={closeAnd(report)}
            />
          )}
          {privacyRow && (
            <Row icon={Shield} {...privacyRow} onPress={closeAnd(privacyRow.onPress)} />
          )}
        </Group>
      </Sheet>
      <Sheet title={t('why')} open={explaining} onClose={() => setExplaining(false)}>
        <Text>{provider.whyThisAd}</Text>
        <Text color="secondary">{t('whyAds')}</Text>
        <Button label={t('done')} look="quiet" onPress={() => setExplaining(false)} />
      </Sheet>
    </>
  );
}
