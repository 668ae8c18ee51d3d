import {
  type Clause,
  type Field,
  type FilterOperator,
  operatorsFor,
  readClause,
  takesValue,
} from '@midwatch/core';
import { Button, Group, View } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';
import { FieldPicker, OperatorPicker } from './ClausePickers';
import { ValueField } from './ValueField';

interface ClauseFormProps {
  fields: Field[];
  /** The one being changed. Without it the form makes a new one. */
  clause?: Clause;
  onApply: (clause: Clause) => void;
  onRemove?: () => void;
  onCancel: () => void;
}

export function ClauseForm({
  fields,
  clause,
  onApply,
  onRemove,
  onCancel,
}: ClauseFormProps): ReactNode {
  const [fieldKey, setFieldKey] = useState(clause?.field);
  const [wantedOperator, setOperator] = useState<FilterOperator>(clause?.operator ?? 'equal');
  const [text, setText] = useState(clause?.text ?? '');
  const [submitted, setSubmitted] = useState(false);

  const field = fields.find(({ key }) => key === fieldKey) ?? fields[0];
  const operators = field ? operatorsFor(field) : [];
  const operator = operators.includes(wantedOperator) ? wantedOperator : operators[0];
  if (!field || !operator) return null;

  const reading = readClause(field, operator, text);
  function submit(): void {
    setSubmitted(true);
    if ('value' in reading) onApply(reading.value);
  }

  return (
    <View gap="sm" paddingTop="xs">
      <Group>
        <FieldPicker fields={fields} chosen={field.key} onChoose={setFieldKey} />
        <OperatorPicker operators={operators} chosen={operator} onChoose={setOperator} />
        {takesValue(operator) && (
          <ValueField
            field={field}
            text={text}
            problem={submitted && 'problem' in reading ? reading.problem : undefined}
            onChange={setText}
            onSubmit={submit}
          />
        )}
      </Group>
      <View flexDirection="row" flexWrap="wrap" gap="sm">
        {onRemove && <Button label={t('remove')} look="quietDanger" onPress={onRemove} />}
        <Button label={t('cancel')} look="quiet" onPress={onCancel} />
        <View flexGrow={1}>
          <Button label={t('apply')} onPress={submit} />
        </View>
      </View>
    </View>
  );
}
