import type { Server } from '@midwatch/core';
import { useVerdict } from '@midwatch/state';
import { ActionRow } from '@midwatch/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { editServerAction } from '../../common';
import { FailedRunsLink } from '../../runs';

/** The rows under a verdict: to Edit Server where what was saved is at fault, and to failed runs. */
export function VerdictLinks({ server }: { server: Server }): ReactNode {
  const { reasons } = useVerdict(server);
  const needsEditing = reasons.some(({ type }) => type === 'noAccess' || type === 'somethingElse');
  const edit = editServerAction(server.id);
  return (
    <>
      {needsEditing && <ActionRow title={edit.label} icon={Pencil} onPress={edit.onPress} />}
      <FailedRunsLink server={server} onlyIfRead={needsEditing} />
    </>
  );
}
