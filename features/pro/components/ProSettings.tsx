import { type Billing, useRuntime, useSetting } from '@midwatch/state';
import { ActionRow, Row, Section, Text, View } from '@midwatch/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { useCheckout } from '../useCheckout';
import { SetbackNotice } from './SetbackNotice';

function RestoreRow({ billing }: { billing: Billing }): ReactNode {
  const { run, running, setback } = useCheckout(billing);
  return (
    <>
      <ActionRow
        title={t('restore')}
        subtitle={t('restoreDetail')}
        busy={running !== null}
        onPress={() => run('restore')}
      />
      {setback && (
        <View padding="sm" paddingTop={0}>
          <SetbackNotice setback={setback} />
        </View>
      )}
    </>
  );
}

export function ProSettings(): ReactNode {
  const { billing } = useRuntime().services;
  const isPro = useSetting('isPro');
  const tier = t(isPro ? 'planPro' : 'planFree');
  return (
    <Section title={t('settingsTitle')} footer={billing ? undefined : t('unavailable')}>
      <Row title={t('plan')}>
        <Text variant="value">{tier}</Text>
      </Row>
      {billing && !isPro && (
        <Row title={t('upgrade')} onPress={() => router.navigate(routes.upgrade())} />
      )}
      {/* What the store said about one tier is dropped with it. */}
      {billing && <RestoreRow key={tier} billing={billing} />}
    </Section>
  );
}
