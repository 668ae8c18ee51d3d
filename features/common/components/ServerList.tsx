import { PagedList, type PagedListProps, Screen, Spinner } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import type { Pages } from '../usePages';
import { FailureNotice } from './FailureViews';
import { QueryPlaceholder, StaleNotice } from './QueryStates';

interface ServerListProps<Item> extends Pick<PagedListProps<Item>, 'header' | 'renderRow'> {
  pages: Pages<Item>;
  /** Shown only when the server answered that there is nothing. */
  empty: ReactNode;
}

const NO_ITEMS: never[] = [];
const idOf = (item: { id: string }): string => item.id;

/** The one list of every browse screen, with its loading, empty, failed and offline states. */
export function ServerList<Item extends { id: string }>({
  pages,
  header,
  renderRow,
  empty,
}: ServerListProps<Item>): ReactNode {
  return (
    <Screen>
      <PagedList
        items={pages.items ?? NO_ITEMS}
        keyOf={idOf}
        renderRow={renderRow}
        header={
          <>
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
