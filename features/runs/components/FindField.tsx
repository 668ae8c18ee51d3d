import { Cell, SearchField, Text, TOUCH_TARGET } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { formatAmount } from '../../common';
import type { LogSearch } from '../hooks/useLogSearch';
import { t } from '../strings';
import { Steps } from './Steps';

/** It becomes a regular expression, whose size engines limit. */
const LONGEST_SEARCH = 500;

export function FindField({ search }: { search: LogSearch }): ReactNode {
  const { typed, type, found, place, step } = search;
  return (
    <>
      <SearchField label={t('find')} value={typed} onChangeText={type} maxLength={LONGEST_SEARCH} />
      {found && (
        <Cell
          flexDirection="row"
          alignItems="center"
          minHeight={TOUCH_TARGET + 1}
          paddingVertical={0}
        >
          <Text variant="caption" aria-live="polite" flex={1}>
            {found.count > 0
              ? t('match', { place: place + 1, amount: formatAmount(found) })
              : t('noMatches')}
          </Text>
          {found.count > 1 && (
            <Steps through="Match" onPrevious={() => step(-1)} onNext={() => step(1)} />
          )}
        </Cell>
      )}
    </>
  );
}
