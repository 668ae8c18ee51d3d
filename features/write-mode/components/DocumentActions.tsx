import type { DocumentPath } from '@midwatch/core';
import { useWriteMode } from '@midwatch/state';
import { Button, ScreenFooter, Sheet, View } from '@midwatch/ui';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { routes, useRouteServer } from '../../common';
import { t } from '../strings';
import { useLeaveWhen } from '../useLeaveWhen';
import { DeleteConfirmation } from './DeleteConfirmation';

/** A document's Edit and Delete, which show only in write mode. */
export function DocumentActions({ path }: { path: DocumentPath }): ReactNode {
  const server = useRouteServer();
  const isOn = useWriteMode(server.id);
  const [stage, setStage] = useState<'viewing' | 'confirming' | 'deleted'>('viewing');
  const close = (): void => setStage('viewing');
  useLeaveWhen(stage === 'deleted');

  return (
    <>
      {isOn && stage === 'viewing' && (
        <ScreenFooter>
          <View flexDirection="row" gap="sm">
            <View flex={1}>
              <Button
                label={t('edit')}
                icon={Pencil}
                onPress={() => router.navigate(routes.editDocument(server.id, path))}
              />
            </View>
            <View flex={1}>
              <Button
                label={t('delete')}
                icon={Trash}
                look="quietDanger"
                onPress={() => setStage('confirming')}
              />
            </View>
          </View>
        </ScreenFooter>
      )}
      <Sheet
        open={stage === 'confirming'}
        title={t('deleteTitle')}
        testID="delete-sheet"
        onClose={close}
      >
        <DeleteConfirmation server={server} path={path} onDeleted={() => setStage('deleted')} />
        <Button label={t('cancel')} look="quiet" onPress={close} />
      </Sheet>
    </>
  );
}
