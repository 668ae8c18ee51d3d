import { type CauseGroup, isUnfinished } from '@midwatch/core';
import { Badge, Cell, formatAgo, Group, Icon, Text, Touchable, View } from '@midwatch/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { t } from '../strings';
import {
  amountValues,
  describeOutcome,
  describeResponse,
  dotted,
  formatRunDuration,
  headlineOf,
} from '../words';
import { Histogram } from './Histogram';

function describeRuns({ latest, count, typicalDurationSec }: CauseGroup): string {
  if (isUnfinished(latest)) return t('mayHaveRun');
  if (count === 1) return describeOutcome(latest);
  return dotted(
    describeResponse(latest),
    latest.headline === '' && latest.trigger,
    typicalDurationSec !== null &&
      t('about', { duration: formatRunDuration(typicalDurationSec, 'long') }),
  );
}

interface CauseCardProps {
  group: CauseGroup;
  /** Given where causes of several servers are mixed. */
  serverName?: string;
  now: number;
  onPress: () => void;
}

export function CauseCard({ group, serverName, now, onPress }: CauseCardProps): ReactNode {
  const { fn, latest, count, history } = group;
  const latestAgo = formatAgo(latest.createdAt, now);
  return (
    <Group>
      <Touchable feedback="highlight" testID="cause-row" onPress={onPress}>
        <Cell gap={6}>
          <View flexDirection="row" alignItems="center" gap="sm">
            <Text variant="caption" flex={1} numberOfLines={2}>
              {dotted(serverName, fn.name)}
            </Text>
            {history?.isNew && <Badge label={t('new')} tone="down" />}
          </View>
          <Text variant="mono" fontSize={14} numberOfLines={3}>
            {headlineOf(latest)}
          </Text>
          <Text variant="caption">
            {dotted(
              describeRuns(group),
              history && count > 1 && t('first', { ago: formatAgo(history.firstAt, now) }),
            )}
          </Text>
          <View flexDirection="row" alignItems="center" gap="sm">
            <View flex={1} flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="sm">
              <Text variant="value">{t('runs', amountValues({ count, atLeast: !history }))}</Text>
              <Text variant="caption">
                {history && count === 1 ? latestAgo : t('latest', { ago: latestAgo })}
              </Text>
            </View>
            {history && (
              <Histogram
                bars={history.histogram}
                tone={isUnfinished(latest) ? 'degraded' : 'down'}
              />
            )}
            <Icon glyph={ChevronRight} size={16} />
          </View>
        </Cell>
      </Touchable>
    </Group>
  );
}
