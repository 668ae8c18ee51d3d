import { IconButton, SearchField, Text } from '@midwatch/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import type { LogSearch } from '../hooks/useLogSearch';
import { t } from '../strings';
import { formatAmount } from '../words';

export function FindField({ search }: { search: LogSearch }): ReactNode {
  const { typed, type, found, place, step } = search;
  return (
    <SearchField label={t('find')} value={typed} onChangeText={type} maxLength={200}>
      {found && (
        <Text variant="caption" aria-live="polite">
          {found.count > 0
            ? t('position', { place: place + 1, amount: formatAmount(found) })
            : t('noMatches')}
        </Text>
      )}
      {found && found.count > 1 && (
        <>
          <IconButton label={t('previousMatch')} icon={ChevronUp} onPress={() => step(-1)} />
          <IconButton label={t('nextMatch')} icon={ChevronDown} onPress={() => step(1)} />
        </>
      )}
    </SearchField>
  );
}
