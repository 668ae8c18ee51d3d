import { IDLE_TIMEOUTS_MIN } from '@midwatch/core';
import { setAutoLock, settingsOf, useRuntime, useSetting } from '@midwatch/state';
import { ChoiceRow, Section, SwitchRow } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { t } from '../strings';

export function LockSettings(): ReactNode {
  const runtime = useRuntime();
  const autoLock = useSetting('autoLock');
  const timeoutMin = useSetting('idleTimeoutMin');
  return (
    <>
      <Section title={t('section')} footer={t('autoLockDetail')}>
        <SwitchRow
          title={t('autoLock')}
          value={autoLock}
          onChange={(on) => void setAutoLock(runtime, on, t(on ? 'turnOnPrompt' : 'turnOffPrompt'))}
        />
      </Section>
      {autoLock && (
        <Section
          title={t('timeoutSection')}
          footer={Platform.OS === 'android' ? t('noScreenshots') : undefined}
        >
          {IDLE_TIMEOUTS_MIN.map((minutes) => (
            <ChoiceRow
              key={minutes}
              title={minutes === 0 ? t('immediately') : t('minutes', { count: minutes })}
              chosen={minutes === timeoutMin}
              onPress={() => settingsOf(runtime).setState({ idleTimeoutMin: minutes })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
