import {
  type ExecutionStatus,
  hasNoOutput,
  isUnfinished,
  MINUTE,
  type Run,
  type ServerFunction,
} from '@midwatch/core';
import {
  Badge,
  dotted,
  Figures,
  formatAgo,
  type Glyph,
  Notice,
  ScreenTitle,
  Text,
  type Tone,
  useNow,
  View,
} from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useRouteServer } from '../../common';
import { t } from '../strings';
import { describeRequest, formatRunDuration, formatRunTime } from '../words';

const LOOKS: Record<ExecutionStatus, { icon: Glyph; tone: Tone }> = {
  failed: { icon: CircleX, tone: 'down' },
  waiting: { icon: Hourglass, tone: 'degraded' },
  processing: { icon: Hourglass, tone: 'degraded' },
  scheduled: { icon: Hourglass, tone: 'secondary' },
  completed: { icon: CircleCheck, tone: 'healthy' },
};

interface RunFactsProps {
  run: Run;
  /** Undefined where a link opened a run whose function could not be read. */
  fn: ServerFunction | undefined;
}

/** All of Execution Detail that stands above the output. */
export function RunFacts({ run, fn }: RunFactsProps): ReactNode {
  const server = useRouteServer();
  const now = useNow(MINUTE / 4);
  const { httpCode, createdAt, deploymentId } = run;
  return (
    <View gap="md">
      <ScreenTitle
        title={fn?.name ?? run.functionId}
        subtitle={dotted(server.name, formatRunTime(createdAt, now), formatAgo(createdAt, now))}
        badge={<Badge label={t(`status_${run.status}`)} {...LOOKS[run.status]} />}
      />
      <Figures
        figures={[
          httpCode === null
            ? { value: t('absent'), caption: t('noResponse') }
            : { value: String(httpCode), caption: t('codeCaption') },
          {
            value: isUnfinished(run) ? t('absent') : formatRunDuration(run.durationSec),
            caption: t('durationCaption'),
          },
          { value: run.trigger || t('absent'), caption: t('triggerCaption') },
        ]}
      />
      <View paddingHorizontal="xs" marginTop={-4}>
        <Text variant="mono" numberOfLines={4} userSelect="text">
          {describeRequest(run)}
        </Text>
        {deploymentId !== null && (
          <Text variant="mono" color="secondary" userSelect="text">
            {t('deployment', { id: deploymentId })}
          </Text>
        )}
      </View>
      <MissingOutput run={run} fn={fn} />
    </View>
  );
}

function MissingOutput({ run, fn }: RunFactsProps): ReactNode {
  if (isUnfinished(run))
    return <Notice tone="degraded" title={t('noResultYet')} detail={t('noResultDetail')} />;
  if (!hasNoOutput(run)) return null;
  return (
    <Notice
      title={t('noOutput')}
      detail={t(fn?.logging === false ? 'loggingOff' : 'noOutputDetail')}
    />
  );
}
