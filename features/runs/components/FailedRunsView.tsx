import {
  type CauseGroup,
  groupByCause,
  MINUTE,
  type Run,
  type RunWindow,
  type Server,
  troubledRuns,
} from '@midwatch/core';
import type { RunScope, ServerRunList } from '@midwatch/state';
import {
  dotted,
  GroupSlice,
  SectionTitle,
  useContentPadding,
  useNow,
  usePullToRefresh,
  View,
} from '@midwatch/ui';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StaleNotice } from '../../common';
import { openRun } from '../runLink';
import { t } from '../strings';
import { headlineOf } from '../words';
import { CauseCard } from './CauseCard';
import { type RenewableRunLists, RunListsEnd } from './RunListsEnd';
import { RunRow } from './RunRow';
import { RunBacklogs } from './RunBacklogs';
import { WindowPicker } from './WindowPicker';

type Item = { server: Server; run: Run } & (
  { kind: 'cause'; group: CauseGroup } | { kind: 'run'; first: boolean; last: boolean }
);

function causeItems(lists: readonly ServerRunList[], window: RunWindow): Item[] {
  return lists
    .flatMap(({ server, list, takenAt }) =>
      groupByCause(list, window, takenAt).map((group): Item => ({
        kind: 'cause',
        server,
        run: group.latest,
        group,
      })),
    )
    .sort((a, b) => b.run.createdAt - a.run.createdAt);
}

function runItems(lists: readonly ServerRunList[], window: RunWindow): Item[] {
  return lists.flatMap(({ server, list, takenAt }) =>
    troubledRuns(list, window, takenAt).map((run, at, all): Item => ({
      kind: 'run',
      server,
      run,
      first: at === 0,
      last: at === all.length - 1,
    })),
  );
}

interface FailedRunsViewProps {
  runs: RenewableRunLists;
  scope: RunScope;
  inFleet?: boolean;
  title?: ReactNode;
  footer?: ReactNode;
}

/** Failed runs by cause, for the fleet, a server or a function. A function's are also listed one by one. */
export function FailedRunsView({
  runs,
  scope,
  inFleet,
  title,
  footer,
}: FailedRunsViewProps): ReactNode {
  const [window, setWindow] = useState<RunWindow>('day');
  const now = useNow(MINUTE / 4);
  const { lists = [] } = runs;
  const causes = causeItems(lists, window);
  const items = scope.of === 'function' ? causes.concat(runItems(lists, window)) : causes;
  const hasTrouble = items.length > 0 || lists.some(({ list }) => list.backlog > 0);

  function renderItem({ item }: { item: Item }): ReactElement {
    const { server, run } = item;
    const open = (): void =>
      openRun(server, run, { scope, window, steps: item.kind === 'cause' ? 'cause' : 'all' });
    return item.kind === 'cause' ? (
      <View paddingBottom={10}>
        <CauseCard
          group={item.group}
          source={dotted(
            inFleet && server.name,
            scope.of !== 'function' && item.group.list.fn.name,
          )}
          now={now}
          onPress={open}
        />
      </View>
    ) : (
      <>
        {item.first && <SectionTitle title={t('eachRun')} />}
        <GroupSlice first={item.first} last={item.last}>
          <RunRow run={run} title={headlineOf(run)} titleVariant="mono" now={now} onPress={open} />
        </GroupSlice>
      </>
    );
  }

  return (
    <FlashList
      {...usePullToRefresh(runs.refetch)}
      tabIndex={0}
      data={items}
      // Keyed by place, so that causes which arrive out of order are still read aloud in order.
      keyExtractor={(_, index) => String(index)}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      ListHeaderComponent={
        <View gap="xs">
          {title}
          {runs.lists && <StaleNotice query={runs} />}
          <View flexDirection="row" alignItems="center" paddingRight="xs">
            <View flex={1}>
              {causes.length > 0 && <SectionTitle title={t('causes', { count: causes.length })} />}
            </View>
            <WindowPicker window={window} onChange={setWindow} />
          </View>
        </View>
      }
      ListFooterComponent={
        <View gap="md" paddingTop={scope.of === 'function' ? 'md' : 0}>
          <RunBacklogs lists={lists} inFleet={inFleet} />
          <RunListsEnd
            runs={runs}
            window={window}
            inFleet={inFleet}
            empty={hasTrouble ? null : { title: t(`none_${window}`), detail: t('noneDetail') }}
          />
          {footer}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...useContentPadding(), paddingTop: 0 }}
    />
  );
}
