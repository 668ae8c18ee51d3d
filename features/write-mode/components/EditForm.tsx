import { zodResolver } from '@hookform/resolvers/zod';
import {
  alteredKeys,
  fieldsToSend,
  readDraft,
  reviewEdit,
  type StoredDocument,
  stringifyJson,
} from '@midwatch/core';
import { type OpenedDocument, saveEdit, useRuntime, useWriteMode } from '@midwatch/state';
import {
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
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { DiscardGuard } from '../../common';
import { mistakeWords, t } from '../strings';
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

  const original = useMemo(() => stringifyJson(document.data, 2), [document]);
  const changedFields = z
    .string()
    .transform((text) => readDraft(text, document, collection).changed)
    .refine((fields) => fields !== undefined);
  const form = useForm({
    defaultValues: { json: original },
    resolver: zodResolver(z.object({ json: changedFields })),
    reValidateMode: 'onSubmit',
  });
  const { onChange, ...input } = useController({ name: 'json', control: form.control }).field;

  // A large document is checked between keystrokes, not during them.
  const text = useDeferredValue(input.value);
  const { changed = {}, mistake } = useMemo(
    () => readDraft(text, document, collection),
    [text, document, collection],
  );
  const edits = reviewEdit(collection, document.data, changed);

  const saveOver = (seen: StoredDocument): Promise<void> =>
    form.handleSubmit(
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
      <DiscardGuard unsaved={input.value !== original && !saved} />
    </>
  );
}
