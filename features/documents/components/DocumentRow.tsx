import { type JsonObject, type StoredDocument, summariseJson } from '@midwatch/core';
import type { FilterPlace } from '@midwatch/state';
import { dotted, Row } from '@midwatch/ui';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { routes } from '../../common';

const PREVIEWED_FIELDS = 3;

interface DocumentRowProps extends FilterPlace {
  document: StoredDocument;
  /** This field leads the preview, so that the order can be seen. */
  sortedBy?: string;
}

function preview({ data, createdAt, updatedAt }: StoredDocument, sortedBy = ''): string {
  const values: JsonObject = { ...data, $createdAt: createdAt, $updatedAt: updatedAt };
  const filled = Object.keys(data).filter((key) => key !== sortedBy && data[key] !== null);
  const shown = (sortedBy in values ? [sortedBy, ...filled] : filled).slice(0, PREVIEWED_FIELDS);
  return dotted(...shown.map((key) => `${key}: ${summariseJson(values[key] ?? null)}`));
}

export const DocumentRow = memo(function DocumentRow({
  document,
  sortedBy,
  serverId,
  ...path
}: DocumentRowProps): ReactNode {
  return (
    <Row
      testID="document-row"
      title={document.id}
      titleVariant="mono"
      subtitle={preview(document, sortedBy)}
      lines={1}
      onPress={() =>
        router.navigate(routes.document(serverId, { ...path, documentId: document.id }))
      }
    />
  );
});
