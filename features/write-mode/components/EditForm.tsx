import { alteredKeys, fieldsToSend, reviewEdit, type StoredDocument } from '@midwatch/core';
import { type OpenedDocument, saveEdit, useRuntime, useWriteMode } from '@midwatch/state';
import {
  ActionRow,
  Button,
  Field,
  Footnote,
  Group,
  ScreenFooter,
  ScreenTitle,
  ScrollBody,
  Section,
  showToast,
} from '@midwatch/ui';
import type { ReactNode } from 'react';
import { DiscardGuard } from '../../common';
import { mistakeWords, t } from '../strings';
import { useDraft } from '../useDraft';
import { useLeaveWhen } from '../useLeaveWhen';
import { useWrite } from '../useWrite';
import { FieldEditRows } from './FieldEditRows';
import { OutcomeNotice } from './OutcomeNotice';
import { OverwriteSheet } from './OverwriteSheet';

const EDITOR = { height: 260, marginTop: 4, paddingTop: 0, lineHeight: 19 };

export function EditForm({ target, document }: OpenedDocument): ReactNode {
  const runtime = useRuntime();
  const { collection } = target;
  const isOn = useWriteMode(target.serverId);
  const write = useWrite(target.serverId);
  const saved = write.outcome?.kind === 'done';

  const draft = useDraft(document, collection);
  const { onChange, ...input } = draft.input;
  const { changed = {}, mistake } = draft.reading;
  const leftOut = draft.leftOut.filter(({ key }) => !Object.hasOwn(changed, key));
  const edits = reviewEdit(collection, document.data, changed);

  const saveOver = (seen: StoredDocument): Promise<void> =>
    draft.handleSubmit(
      async ({ json }) => {
        if (Object.keys(json).length === 0) return showToast(t('nothingChanged'), 'error');
        const outcome = await write.run((signal) =>
          saveEdit(runtime, { target, document: seen }, json, signal),
        );
        if (outcome.kind !== 'done') return;
        const keys = outcome.change && alteredKeys(outcome.change).join(', ');
        showToast(keys ? t('savedAltered', { keys }) : t('saved'));
      },
      () => showToast(t('notSaved'), 'error'),
    )();

  useLeaveWhen(saved);

  return (
    <>
      <ScrollBody>
        <ScreenTitle title={document.id} subtitle={t('editing', { collection: collection.name })} />
        {leftOut.length > 0 && <Footnote text={t('leftOutNote', { count: leftOut.length })} />}
        <Group>
          <Field
            {...input}
            label={t('json')}
            error={mistake && mistakeWords(mistake.kind, mistake)}
            mono
            multiline
            // The one iOS keyboard that never turns quotes and dashes into typographic ones.
            keyboardType="ascii-capable"
            textAlignVertical="top"
            readOnly={write.busy}
            style={EDITOR}
            onChangeText={onChange}
          />
        </Group>
        {edits.length > 0 ? (
          <Section title={t('changedFields', { count: edits.length })}>
            <FieldEditRows edits={edits} />
          </Section>
        ) : (
          <Footnote text={t('editHint')} />
        )}
        {leftOut.length > 0 && (
          <Section title={t('leftOut')}>
            {leftOut.map(({ key, length }) => (
              <ActionRow
                key={key}
                title={t('bringIn', { key })}
                subtitle={t('characters', { length })}
                onPress={() => draft.bringIn(key)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
      <ScreenFooter>
        <OutcomeNotice outcome={isOn ? write.outcome : { kind: 'blocked', block: 'off' }} />
        <Button label={t('save')} busy={write.busy} onPress={() => saveOver(document)} />
      </ScreenFooter>
      <OverwriteSheet
        title={t('changedSinceOpened')}
        outcome={write.outcome}
        collection={collection}
        fieldsFor={(current) => fieldsToSend(collection, changed, current.data)}
        onOverwrite={saveOver}
        onClose={write.dismiss}
      />
      <DiscardGuard unsaved={draft.isEdited && !saved} />
    </>
  );
}
