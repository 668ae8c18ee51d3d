import { allowanceFor, UPGRADE_REASONS } from '@midwatch/core';
import { useRuntime, useSetting } from '@midwatch/state';
import {
  Button,
  Icon,
  NavBar,
  Notice,
  Screen,
  ScreenFooter,
  ScrollBody,
  Text,
  TextButton,
  View,
} from '@midwatch/ui';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { goBack, useRouteParam } from '../../common';
import { Benefits } from '../components/Benefits';
import { CheckoutButtons } from '../components/CheckoutButtons';
import { t } from '../strings';
import { useLeaveOnUpgrade } from '../useLeaveOnUpgrade';

function describeReason(param: string): string {
  const reason = UPGRADE_REASONS.find((known) => known === param);
  return reason ? t(`${reason}Reason`, { count: allowanceFor(false).servers }) : t('pitch');
}

function Offer(): ReactNode {
  const { billing } = useRuntime().services;
  return billing ? <CheckoutButtons billing={billing} /> : <Notice title={t('unavailable')} />;
}

export function UpgradeScreen(): ReactNode {
  const reason = useRouteParam('reason');
  const isPro = useSetting('isPro');
  useLeaveOnUpgrade(isPro);

  return (
    <Screen>
      <NavBar
        leading={<TextButton label={t('close')} onPress={goBack} />}
        title={isPro ? undefined : t('screen')}
      />
      <ScrollBody>
        <View
          alignSelf="flex-start"
          marginTop="sm"
          padding="lg"
          borderRadius={18}
          backgroundColor="fill"
        >
          <Icon glyph={MoonStar} color="accent" size={36} />
        </View>
        <View gap={6} paddingBottom={6}>
          <Text variant="largeTitle" role="heading" aria-level={2}>
            {t('title')}
          </Text>
          <Text color="secondary">{isPro ? t('ownedReason') : describeReason(reason)}</Text>
        </View>
        <Benefits />
      </ScrollBody>
      <ScreenFooter>
        {isPro ? <Button label={t('done')} onPress={goBack} /> : <Offer />}
      </ScreenFooter>
    </Screen>
  );
}
