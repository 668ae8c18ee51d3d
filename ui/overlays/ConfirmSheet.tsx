import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Button } from '../controls/buttons';
import { Text } from '../text/Text';
import { t } from '../words/strings';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  detail?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Does not close the sheet: the caller does, when its work allows. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  detail,
  confirmLabel,
  cancelLabel = t('cancel'),
  danger,
  busy,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {detail ? <Text color="secondary">{detail}</Text> : null}
      {children}
      <View gap="sm">
        <Button
          label={confirmLabel}
          look={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} look="quiet" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
