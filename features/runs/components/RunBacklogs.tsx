import { sumTotals } from '@midwatch/core';
import type { ServerRunList } from '@midwatch/state';
import { dotted, Group, Row } from '@midwatch/ui';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { amountValues } from '../words';

/** The way to unfinished runs that are too many to list among the failed ones. */
export function RunBacklogs({
  lists,
  inFleet,
}: {
  lists: readonly ServerRunList[];
  inFleet?: boolean;
}): ReactNode {
  const backlogs = lists.filter(({ list }) => list.backlog > 0);
  if (backlogs.length === 0) return null;
  return (
    <Group>
      {backlogs.map(({ server, list }) => (
        <Row
          key={`${server.id}/${list.fn.id}`}
          icon={Hourglass}
          iconColor="degraded"
          title={t('backlog', amountValues(sumTotals([list.backlog])))}
          subtitle={dotted(inFleet && server.name, list.fn.name)}
          onPress={() => router.navigate(routes.waitingRuns(server.id))}
        />
      ))}
    </Group>
  );
}
