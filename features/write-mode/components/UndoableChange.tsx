import { type Change, fieldsToRestore, type StoredDocument } from '@midwatch/core';
import { undoChange, useRuntime, useWriteMode } from '@midwatch/state';
import { Button, showToast, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { useRouteServer } from '../../common';
import { outcomeTitle, t } from '../strings';
import { useWrite } from '../useWrite';
import { ChangeCard } from './ChangeCard';
import { OutcomeNotice } from './OutcomeNotice';
import { OverwriteSheet } from './OverwriteSheet';
import { TurnOnSheet, useTurnOnPrompt } from './TurnOnSheet';

/** A change with its Undo, and the questions that undo may have to ask. */
export function UndoableChange({ change }: { change: Change }): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const isOn = useWriteMode(server.id);
  const prompt = useTurnOnPrompt();
  const write = useWrite(server.id);
  const outcome = change.status === 'undone' ? null : write.outcome;

  async function undo(overwriting?: StoredDocument): Promise<void> {
    const result = await write.run(() => undoChange(runtime, change, overwriting));
    if (result.kind !== 'done') return;
    if (result.change?.unrestored.length) showToast(t('restoredInPart'), 'error');
    else showToast(t('restored'));
  }

  return (
    <View gap="sm">
      <ChangeCard
        change={change}
        undoFailed={outcome?.kind === 'failed' || outcome?.kind === 'gone'}
      >
        {(change.status === 'applied' || write.busy) && (
          <Button
            label={t('undo')}
            look="quiet"
            busy={write.busy}
            onPress={isOn ? undo : prompt.ask}
          />
        )}
      </ChangeCard>
      <OutcomeNotice outcome={outcome} />
      <TurnOnSheet
        serverId={server.id}
        prompt={prompt}
        title={outcomeTitle('off')}
        detail={t('turnOnToUndo', { name: server.name })}
        onTurnedOn={undo}
      />
      <OverwriteSheet
        title={t('changedSinceEdit')}
        outcome={outcome}
        collection={change.target.collection}
        fieldsFor={(current) => fieldsToRestore(change, current)}
        onOverwrite={undo}
        onClose={write.dismiss}
      />
    </View>
  );
}
