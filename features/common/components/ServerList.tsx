import { PagedList, type PagedListProps, Screen, ScreenTitle, Spinner } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { formatTotal } from '../amounts';
import { t } from '../strings';
import type { Pages } from '../usePages';
import { FailureNotice } from './FailureViews';
import { QueryPlaceholder, StaleNotice } from './QueryStates';
import { RefreshButton } from './RefreshButton';

interface ServerListProps<Item> extends Pick<PagedListProps<Item>, 'header' | 'renderRow'> {
  title: string;
  pages: Pages<Item>;
  describeTotal: (values: { count: number; total: string }) => string;
  /** Shown only when the server answered that there is nothing. */
  empty: ReactNode;
}

/** Holds the subtitle's line, so that the rows do not jump when the total comes. */
const BLANK_LINE = '\u00a0';
const NO_ITEMS: never[] = [];
const idOf = (item: { id: string }): string => item.id;

/** The one list of every browse screen, with its loading, empty, failed and offline states. */
export function ServerList<Item extends { id: string }>({
  title,
  pages,
  describeTotal,
  header,
  renderRow,
  empty,
}: ServerListProps<Item>): ReactNode {
  const { total: count } = pages;
  const subtitle =
    count === undefined ? BLANK_LINE : describeTotal({ count, total: formatTotal(count) });
  const refreshing = count !== undefined && pages.isFetching && !pages.isFetchingNextPage;
  return (
    <Screen>
      <PagedList
        items={pages.items ?? NO_ITEMS}
        keyOf={idOf}
        renderRow={renderRow}
        header={
          <>
            <ScreenTitle title={title} subtitle={subtitle}>
              <RefreshButton busy={refreshing} onPress={pages.refetch} />
            </ScreenTitle>
            {header}
            {pages.items && <StaleNotice query={pages} />}
          </>
        }
        footer={<ListEnd pages={pages} empty={empty} />}
        onRefresh={pages.refetch}
        onEndReached={pages.nextPageFailure ? undefined : pages.fetchNextPage}
      />
    </Screen>
  );
}

function ListEnd({ pages, empty }: { pages: Pages<unknown>; empty: ReactNode }): ReactNode {
  if (!pages.items) return <QueryPlaceholder query={pages} />;
  if (pages.isFetchingNextPage) return <Spinner />;
  if (pages.nextPageFailure) {
    return (
      <FailureNotice
        title={t('nextPageFailed')}
        failure={pages.nextPageFailure}
        onRetry={pages.fetchNextPage}
      />
    );
  }
  return pages.items.length === 0 && !pages.error ? empty : null;
}
