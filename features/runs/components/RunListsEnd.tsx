import { coversWindow, type RunWindow, sumTotals } from '@midwatch/core';
import { type RunLists, type ServerRunList, usePresence } from '@midwatch/state';
import { Button, EmptyState, Footnote, LoadingState } from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { FailureNotice, formatAmount, QueryPlaceholder } from '../../common';
import { useDownloadLabel } from '../hooks/useDownloadLabel';
import { t } from '../strings';
import { GapNotes } from './GapNotes';

export interface RenewableRunLists extends RunLists {
  refetch: () => Promise<unknown>;
}

interface RunListsEndProps {
  runs: RenewableRunLists;
  window: RunWindow;
  /** What to say if there are truly no runs. Null where some are on show. */
  empty: { title: string; detail: string } | null;
  inFleet?: boolean;
}

/** What follows a list of runs, or stands in for it: loading, more to load, and what is left out. */
export function RunListsEnd(props: RunListsEndProps): ReactNode {
  return (
    <>
      <Progress {...props} />
      <GapNotes gaps={props.runs.gaps} inFleet={props.inFleet} />
    </>
  );
}

function Progress({ runs, window, empty }: RunListsEndProps): ReactNode {
  const online = usePresence((presence) => presence.online);
  const label = useDownloadLabel('page');
  const { lists = [], gaps, isFetching } = runs;
  if (empty && (isFetching || (runs.error && !runs.lists)))
    return <QueryPlaceholder query={runs} loadingLabel={label} />;
  if (isFetching) return online && <LoadingState label={label} />;

  const unfinished = lists.filter(({ list, takenAt }) => !coversWindow(list, window, takenAt));
  if (unfinished.length > 0) {
    const failure = unfinished.find(({ list }) => list.failure && list.runs.length > 0)?.list
      .failure;
    return (
      <>
        {failure && <FailureNotice failure={failure} />}
        <Footnote text={describeCoverage(lists)} />
        <Button look="quiet" label={t('loadMore')} disabled={!online} onPress={runs.loadMore} />
      </>
    );
  }
  if (!empty) return null;
  if (gaps.length === 0) return <EmptyState icon={CircleCheck} tone="healthy" {...empty} />;
  return (
    <EmptyState
      icon={CircleQuestionMark}
      title={t(runs.lists ? 'noneReadable' : 'runsUnread')}
      action={{ label: t('tryAgain'), onPress: () => void runs.refetch() }}
    />
  );
}

function describeCoverage(lists: readonly ServerRunList[]): string {
  return t('loaded', {
    count: lists.reduce((sum, { list }) => sum + list.runs.length, 0),
    total: formatAmount(sumTotals(lists.map(({ list }) => list.total))),
  });
}
