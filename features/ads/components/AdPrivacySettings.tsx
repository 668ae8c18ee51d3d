import { Row, Section } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { usePrivacyRow } from '../usePrivacyRow';

export function AdPrivacySettings(): ReactNode {
  const privacyRow = usePrivacyRow();
  return (
    privacyRow && (
      <Section title={t('settingsTitle')} footer={t('whyAds')}>
        <Row {...privacyRow} />
      </Section>
    )
  );
}
