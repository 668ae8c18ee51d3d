import { useRuntime } from '@midwatch/state';
import { Row, Section, Text } from '@midwatch/ui';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { t } from '../strings';

export function About(): ReactNode {
  const { billing, ads } = useRuntime().services;
  const calls = [t('callsDetail'), billing && t('callsStore'), ads && t('callsAds')];
  return (
    <Section title={t('about')}>
      <Row title={t('version')}>
        <Text variant="value">{Constants.expoConfig?.version}</Text>
      </Row>
      <Row title={t('unofficial')} subtitle={t('unofficialDetail')} />
      <Row title={t('noPager')} subtitle={t('noPagerDetail')} />
      <Row title={t('stores')} subtitle={t('storesDetail')} />
      <Row title={t('calls')} subtitle={calls.filter(Boolean).join(' ')} />
    </Section>
  );
}
