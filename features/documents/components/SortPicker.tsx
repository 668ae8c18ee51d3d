import type { Field, Sort } from '@midwatch/core';
import { ChoiceRow, Group, Pill, PillRow, Sheet, Text } from '@midwatch/ui';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';
import { FieldChoices } from './FieldChoices';

const DIRECTIONS = ['asc', 'desc'] as const;

interface SortPickerProps {
  fields: Field[];
  sort?: Sort;
  onChange: (sort?: Sort) => void;
}

export function SortPicker({ fields, sort, onChange }: SortPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [direction, setDirection] = useState(sort?.direction ?? 'asc');

  function choose(next?: Sort): void {
    setOpen(false);
    onChange(next);
  }

  function turn(next: Sort['direction']): void {
    setDirection(next);
    if (sort) onChange({ ...sort, direction: next });
  }

  return (
    <>
      <Pill
        label={t('sort')}
        detail={sort && t(`sortedBy_${sort.direction}`, { field: sort.field })}
        icon={sort ? undefined : ArrowUpDown}
        selected={sort && true}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('sort')}>
        <PillRow>
          {DIRECTIONS.map((each) => (
            <Pill
              key={each}
              label={t(each)}
              selected={each === direction}
              onPress={() => turn(each)}
            />
          ))}
        </PillRow>
        <Group>
          <ChoiceRow title={t('defaultOrder')} chosen={!sort} onPress={() => choose()}>
            <Text variant="caption">{t('defaultOrderDetail')}</Text>
          </ChoiceRow>
          <FieldChoices
            fields={fields}
            chosen={sort?.field}
            onChoose={(field) => choose({ field, direction })}
          />
        </Group>
      </Sheet>
    </>
  );
}
