import type { Server } from '@midwatch/core';
import { useQueueHistories, useQueueOverview } from '@midwatch/state';
import { Row, Section } from '@midwatch/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { coverageWords } from '../words';
import { FoldedQueueRows } from './FoldedQueueRows';

/** The Queues section of Server Health. */
export function ServerQueues({ server }: { server: Server }): ReactNode {
  useQueueHistories(server);
  const { coverage, reports, stale } = useQueueOverview(server);
  const isCloud = coverage.kind === 'cloud';
  const hasNoSizes = isCloud || coverage.kind === 'noDepth';
  const missing = coverageWords(coverage);

  return (
    <Section title={t('queues')}>
      {hasNoSizes ? (
        <Row
          title={t(isCloud ? 'cloud' : 'notReported')}
          subtitle={t(isCloud ? 'seeWaitingRuns' : 'seeOtherSigns')}
          onPress={() => router.navigate(routes.queues(server.id))}
        />
      ) : (
        missing && (
          <Row
            title={missing.title}
            subtitle={coverage.kind === 'failing' ? missing.detail : undefined}
          />
        )
      )}
      <FoldedQueueRows serverId={server.id} stale={stale} reports={reports} />
    </Section>
  );
}
