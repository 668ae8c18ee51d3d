import type { Server } from '@midwatch/core';
import { useWriteMode, useWriteSecondsLeft } from '@midwatch/state';
import { Text, TOUCH_TARGET, Touchable, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { useOpenChanges } from '../useOpenChanges';

export function WriteBanner({ server }: { server: Server }): ReactNode {
  const isOn = useWriteMode(server.id);
  const openChanges = useOpenChanges(server.id);
  if (!isOn) return null;
  return (
    <View
      testID="write-banner"
      flexDirection="row"
      alignItems="center"
      gap="md"
      minHeight={TOUCH_TARGET}
      marginBottom="sm"
      paddingHorizontal="lg"
      backgroundColor="down"
    >
      <View flex={1} flexDirection="row" alignItems="center">
        <Text variant="value" color="onSolid" flexShrink={1} numberOfLines={2}>
          {t('banner', { name: server.name })}
        </Text>
        <Countdown />
      </View>
      {openChanges && (
        <Touchable onPress={openChanges}>
          <Text color="onSolid" textDecorationLine="underline">
            {t('changes')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function Countdown(): ReactNode {
  const left = useWriteSecondsLeft();
  const seconds = String(left % 60).padStart(2, '0');
  return (
    <Text variant="value" color="onSolid" flexShrink={0}>
      {t('countdown', { minutes: Math.floor(left / 60), seconds })}
    </Text>
  );
}
