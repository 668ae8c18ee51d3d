import {
  type Change,
  isUnsettled,
  keysRelinkedUnchecked,
  replacedData,
  storedEdits,
  stringifyJson,
} from '@midwatch/core';
import {
  ActionRow,
  Badge,
  Cell,
  copyText,
  formatClockSeconds,
  Group,
  Row,
  Text,
} from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { statusWords, t } from '../strings';
import { FieldEditRows } from './FieldEditRows';
import { FieldPreview } from './FieldPreview';

interface ChangeCardProps {
  change: Change;
  undoFailed: boolean;
  /** The Undo button. */
  children: ReactNode;
}

/** What undo left different or, before it, what it may take from another document. */
function warningFor(change: Change): string | null {
  const { status, unrestored } = change;
  if (unrestored.length > 0) return t('unrestored', { keys: unrestored.join(', ') });
  const relinked = status === 'applied' ? keysRelinkedUnchecked(change) : [];
  return relinked.length > 0 ? t('undoTakesLinks', { keys: relinked.join(', ') }) : null;
}

export function ChangeCard({ change, undoFailed, children }: ChangeCardProps): ReactNode {
  const { target, edited, before, unrestored } = change;
  const status = unrestored.length > 0 ? 'undoneInPart' : change.status;
  const warning = warningFor(change);
  return (
    <Group>
      <Row
        title={t(edited ? 'editedTitle' : 'deletedTitle', { id: target.path.documentId })}
        titleVariant="value"
        subtitle={t('changePlace', {
          database: target.path.databaseId,
          collection: target.path.collectionId,
          time: formatClockSeconds(change.at),
        })}
      >
        {children}
        {status !== 'applied' && !children && (
          <Badge
            label={statusWords(status)}
            tone={status === 'undone' ? 'healthy' : 'degraded'}
            icon={status === 'undone' ? CircleCheck : TriangleAlert}
          />
        )}
      </Row>
      {edited ? <FieldEditRows edits={storedEdits(change)} /> : <FieldPreview data={before.data} />}
      {warning && (
        <Cell>
          <Text variant="label" color="degraded">
            {warning}
          </Text>
        </Cell>
      )}
      {(undoFailed || isUnsettled(change) || unrestored.length > 0) && (
        <ActionRow
          title={t('copyOld')}
          onPress={() => copyText(stringifyJson(replacedData(change), 2))}
        />
      )}
    </Group>
  );
}
