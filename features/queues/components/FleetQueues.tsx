import type { InstallationQueues, QueueReport } from '@midwatch/core';
import {
  refreshServers,
  useFleetQueues,
  usePresence,
  useRuntime,
  useServers,
} from '@midwatch/state';
import {
  EmptyState,
  GroupSlice,
  Row,
  SectionTitle,
  SPACE,
  useContentPadding,
  usePullToRefresh,
  View,
} from '@midwatch/ui';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';
import { OfflineNotice, routes } from '../../common';
import { t } from '../strings';
import { coverageWords } from '../words';
import { QueueRow } from './QueueRow';

const GROUPS = ['needAttention', 'holding', 'moving'] as const;
const FIRST_ROWS = 14;
const SCREENS_MOUNTED = 5;

/** A queue or, without a report, an installation that tells of none. */
interface Entry {
  installation: InstallationQueues;
  report?: QueueReport;
}

/** The scrolling body of Home's Queues pill. Its rows are re-sorted, so it is no FlashList. */
export function FleetQueues({ footer }: { footer: ReactElement }): ReactNode {
  const runtime = useRuntime();
  const servers = useServers();
  const fleet = useFleetQueues();
  const online = usePresence((presence) => presence.online);
  const sections = [
    ...GROUPS.map((key) => ({ key, data: fleet[key] })),
    {
      key: 'notReported' as const,
      data: fleet.notReported.map((installation) => ({ installation })),
    },
  ];
  const allEmpty = fleet.anyRead && GROUPS.every((group) => fleet[group].length === 0);

  return (
    <SectionList<Entry, Pick<(typeof sections)[number], 'key'>>
      {...usePullToRefresh(() => refreshServers(runtime, servers))}
      tabIndex={0}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ installation, report }) => `${installation.server.id}/${report?.name}`}
      renderSectionHeader={({ section }) => <SectionTitle title={t(section.key)} />}
      renderSectionFooter={() => <View height={SPACE.md} />}
      renderItem={({ item, index, section }) => (
        <GroupSlice first={index === 0} last={index === section.data.length - 1}>
          <EntryRow {...item} />
        </GroupSlice>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_MOUNTED}
      ListHeaderComponent={
        <>
          {!online && (
            <View paddingBottom="md">
              <OfflineNotice />
            </View>
          )}
          {allEmpty && (
            <EmptyState
              icon={CircleCheck}
              tone={fleet.anyStale ? 'secondary' : 'healthy'}
              title={t(fleet.anyStale ? 'allEmptyStale' : 'allEmpty')}
              detail={t('allEmptyDetail')}
            />
          )}
        </>
      }
      ListFooterComponent={footer}
      contentContainerStyle={useContentPadding()}
    />
  );
}

function EntryRow({ installation: { server, otherProjects, overview }, report }: Entry): ReactNode {
  const name =
    otherProjects > 0 ? t('andOthers', { server: server.name, count: otherProjects }) : server.name;
  return report ? (
    <QueueRow serverId={server.id} serverName={name} report={report} stale={overview.stale} />
  ) : (
    <Row
      title={name}
      subtitle={coverageWords(overview.coverage)?.title}
      onPress={() => router.navigate(routes.queues(server.id))}
    />
  );
}
