import { RUN_WINDOWS, type RunWindow } from '@midwatch/core';
import { ChoiceRow, Group, Icon, Sheet, Text, Touchable, View } from '@midwatch/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';

interface WindowPickerProps {
  window: RunWindow;
  onChange: (window: RunWindow) => void;
}

export function WindowPicker({ window, onChange }: WindowPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (chosen: RunWindow): void => {
    onChange(chosen);
    setOpen(false);
  };
  return (
    <>
      <Touchable onPress={() => setOpen(true)}>
        <View flexDirection="row" alignItems="center" gap={2}>
          <Text variant="caption" color="accent">
            {t(`window_${window}`)}
          </Text>
          <Icon glyph={ChevronDown} color="accent" size={15} />
        </View>
      </Touchable>
      <Sheet open={open} title={t('window')} onClose={() => setOpen(false)}>
        <Group>
          {(Object.keys(RUN_WINDOWS) as RunWindow[]).map((choice) => (
            <ChoiceRow
              key={choice}
              title={t(`window_${choice}`)}
              chosen={choice === window}
              onPress={() => choose(choice)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
