import type { Field } from '@midwatch/core';
import { ChoiceRow, Text } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t, typeName } from '../strings';

export interface FieldChoicesProps {
  fields: Field[];
  chosen?: string;
  onChoose: (key: string) => void;
}

/** Rows for a Group. */
export function FieldChoices({ fields, chosen, onChoose }: FieldChoicesProps): ReactNode {
  return fields.map(({ key, type, array }) => (
    <ChoiceRow
      key={key}
      title={key}
      titleVariant="mono"
      chosen={key === chosen}
      onPress={() => onChoose(key)}
    >
      <Text variant="caption">
        {array ? t('listOf', { type: typeName(type) }) : typeName(type)}
      </Text>
    </ChoiceRow>
  ));
}
