import {
  allowanceFor,
  type Clause,
  type Collection,
  type Filter,
  filterableFields,
  sortableFields,
} from '@midwatch/core';
import { type KeptFilter, useAllowance } from '@midwatch/state';
import { Notice, Pill, PillRow } from '@midwatch/ui';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { routes } from '../../common';
import { clauseText, t } from '../strings';
import { ClauseForm } from './ClauseForm';
import { SortPicker } from './SortPicker';

interface FilterBarProps {
  collection: Collection;
  filter: KeptFilter;
  /** Says whether the filter was applied. */
  onChange: (filter: Filter) => boolean;
}

export function FilterBar({ collection, filter, onChange }: FilterBarProps): ReactNode {
  const allowance = useAllowance();
  const { clauses, sort } = filter;
  const [opened, setOpened] = useState<Clause | 'new' | null>(null);
  const edited = clauses.find((clause) => clause === opened);

  function add(): void {
    if (clauses.length < allowance.conditions) setOpened('new');
    else router.navigate(routes.upgrade('filters'));
  }

  function setClauses(next: Clause[]): void {
    if (onChange({ clauses: next, sort })) setOpened(null);
  }

  function apply(clause: Clause): void {
    setClauses(
      edited ? clauses.map((old) => (old === edited ? clause : old)) : [...clauses, clause],
    );
  }

  if (opened) {
    return (
      <ClauseForm
        fields={filterableFields(collection)}
        clause={edited}
        onApply={apply}
        onRemove={edited && (() => setClauses(clauses.filter((clause) => clause !== edited)))}
        onCancel={() => setOpened(null)}
      />
    );
  }

  return (
    <>
      <PillRow>
        {clauses.map((clause, index) => (
          <Pill
            key={index}
            selected
            label={clauseText(clause.operator, { field: clause.field, text: clause.text })}
            icon={ChevronDown}
            onPress={() => setOpened(clause)}
          />
        ))}
        {clauses.length < allowanceFor(true).conditions && (
          <Pill
            label={t(clauses.length > 0 ? 'addCondition' : 'filter')}
            icon={clauses.length > 0 ? Plus : ListFilter}
            onPress={add}
          />
        )}
        <SortPicker
          fields={sortableFields(collection)}
          sort={sort}
          onChange={(next) => onChange({ clauses, sort: next })}
        />
      </PillRow>
      {filter.clearedByLapse && (
        <Notice
          tone="degraded"
          title={t('lapsed')}
          detail={t('lapsedDetail')}
          action={{ label: t('understood'), onPress: () => onChange({ clauses, sort }) }}
        />
      )}
    </>
  );
}
