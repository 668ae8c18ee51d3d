import { IconButton, NavBarIcons, ScreenTitle } from '@midwatch/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { formatTotal } from '../formatTotal';
import { t } from '../strings';
import type { Pages } from '../usePages';

/** Holds the subtitle's line, so that the rows do not jump when the total comes. */
const BLANK_LINE = '\u00a0';

interface ListTitleProps {
  title: string;
  pages: Pages<unknown>;
  describeTotal: (values: { count: number; total: string }) => string;
}

export function ListTitle({ title, pages, describeTotal }: ListTitleProps): ReactNode {
  const { total: count } = pages;
  const refreshing = count !== undefined && pages.isFetching && !pages.isFetchingNextPage;
  return (
    <ScreenTitle
      title={title}
      subtitle={
        count === undefined ? BLANK_LINE : describeTotal({ count, total: formatTotal(count) })
      }
    >
      <NavBarIcons marginVertical={-6}>
        <IconButton
          label={t('refresh')}
          icon={RefreshCw}
          busy={refreshing}
          onPress={pages.refetch}
        />
      </NavBarIcons>
    </ScreenTitle>
  );
}
