import type { FilterOperator } from '@midwatch/core';
import { useAllowance } from '@midwatch/state';
import { Badge, ChoiceRow, Group, Row, Sheet, Text } from '@midwatch/ui';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { routes } from '../../common';
import { operatorName, t } from '../strings';
import { FieldChoices, type FieldChoicesProps } from './FieldChoices';

interface PickerRowProps {
  title: string;
  value?: string;
  renderChoices: (close: () => void) => ReactNode;
}

/** A row that shows a choice, and opens a sheet of the others. */
function PickerRow({ title, value, renderChoices }: PickerRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row title={title} onPress={() => setOpen(true)}>
        <Text variant="value" flexShrink={1} numberOfLines={1}>
          {value}
        </Text>
      </Row>
      <Sheet open={open} onClose={close} title={title}>
        <Group>{renderChoices(close)}</Group>
      </Sheet>
    </>
  );
}

export function FieldPicker({ fields, chosen, onChoose }: FieldChoicesProps): ReactNode {
  return (
    <PickerRow
      title={t('field')}
      value={chosen}
      renderChoices={(close) => (
        <FieldChoices
          fields={fields}
          chosen={chosen}
          onChoose={(key) => {
            close();
            onChoose(key);
          }}
        />
      )}
    />
  );
}

interface OperatorPickerProps {
  operators: readonly FilterOperator[];
  chosen: FilterOperator;
  onChoose: (operator: FilterOperator) => void;
}

export function OperatorPicker({ operators, chosen, onChoose }: OperatorPickerProps): ReactNode {
  const allowed = useAllowance().operators;
  return (
    <PickerRow
      title={t('operator')}
      value={operatorName(chosen)}
      renderChoices={(close) =>
        operators.map((operator) => (
          <ChoiceRow
            key={operator}
            title={operatorName(operator)}
            chosen={operator === chosen}
            onPress={() => {
              close();
              if (allowed.includes(operator)) onChoose(operator);
              else router.navigate(routes.upgrade('filters'));
            }}
          >
            {!allowed.includes(operator) && <Badge label={t('pro')} tone="accent" icon={Lock} />}
          </ChoiceRow>
        ))
      }
    />
  );
}
