import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, usePalette } from '../theme/theme';
import { t } from '../words/strings';

export function Spinner({ color = 'secondary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator color={usePalette()[color]} aria-label={t('loading')} />;
}
