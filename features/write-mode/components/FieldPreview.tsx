import { type JsonObject, summariseJson } from '@midwatch/core';
import { Cell, Text } from '@midwatch/ui';
import type { ReactNode } from 'react';

const PREVIEWED_FIELDS = 3;

/** A row of a Group, with enough of a document to know it by. */
export function FieldPreview({ data }: { data: JsonObject }): ReactNode {
  const fields = Object.entries(data).slice(0, PREVIEWED_FIELDS);
  if (fields.length === 0) return null;
  return (
    <Cell>
      {fields.map(([key, value]) => (
        <Text key={key} variant="mono" numberOfLines={2}>
          {`${key}: ${summariseJson(value)}`}
        </Text>
      ))}
    </Cell>
  );
}
