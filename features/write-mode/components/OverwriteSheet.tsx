import { type Collection, type JsonObject, reviewEdit, type StoredDocument } from '@midwatch/core';
import type { WriteOutcome } from '@midwatch/state';
import { ConfirmSheet, Group } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { FieldEditRows } from './FieldEditRows';

interface OverwriteSheetProps {
  title: string;
  outcome: WriteOutcome | null;
  collection: Collection;
  fieldsFor: (current: StoredDocument) => JsonObject;
  onOverwrite: (current: StoredDocument) => void;
  onClose: () => void;
}

/** Opens when a write found a newer document, and shows what writing over it would replace. */
export function OverwriteSheet(props: OverwriteSheetProps): ReactNode {
  const { title, outcome, collection, fieldsFor, onOverwrite, onClose } = props;
  if (outcome?.kind !== 'changed') return null;
  const { current } = outcome;
  return (
    <ConfirmSheet
      open
      title={title}
      detail={t('overwriteDetail')}
      confirmLabel={t('overwrite')}
      danger
      onConfirm={() => onOverwrite(current)}
      onClose={onClose}
    >
      <Group>
        <FieldEditRows edits={reviewEdit(collection, current.data, fieldsFor(current))} />
      </Group>
    </ConfirmSheet>
  );
}
