import { Button, ConfirmSheet } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';

export function DeleteServer({
  name,
  onDelete,
}: {
  name: string;
  onDelete: () => void;
}): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('deleteServer')} look="quietDanger" onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('deleteTitle', { name })}
        detail={t('deleteDetail')}
        confirmLabel={t('delete')}
        danger
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onDelete();
        }}
      />
    </>
  );
}
