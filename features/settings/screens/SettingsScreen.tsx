import { BackButton, NavBar, Screen, ScreenTitle, ScrollBody } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { AdPrivacySettings } from '../../ads';
import { goBack } from '../../common';
import { LockSettings } from '../../lock';
import { ProSettings } from '../../pro';
import { About } from '../components/About';
import { SavedServers } from '../components/SavedServers';
import { t } from '../strings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <NavBar leading={<BackButton label={t('back')} onPress={goBack} />} />
      <ScrollBody>
        <ScreenTitle title={t('title')} />
        <LockSettings />
        <ProSettings />
        <SavedServers />
        <AdPrivacySettings />
        <About />
      </ScrollBody>
    </Screen>
  );
}
