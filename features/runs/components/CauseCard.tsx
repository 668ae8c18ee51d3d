import { type CauseGroup, isUnfinished } from '@midwatch/core';
import {
  Badge,
  Badged,
  Cell,
  dotted,
  formatAgo,
  Group,
  Icon,
  Text,
  Touchable,
  View,
} from '@midwatch/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { formatTotal } from '../../common';
import { t } from '../strings';
import {
  amountValues,
  describeOutcome,
  describeResponse,
  formatRunDuration,
  headlineOf,
} from '../words';
import { Histogram } from './Histogram';

/** From here on, a duration hints at a timeout. */
const TELLING_DURATION_SEC = 5;

/** The less that the error says, the more of the runs' other facts are given. */
function describeRuns({ latest, count, typicalDurationSec: seconds }: CauseGroup): string {
  if (isUnfinished(latest)) return t('mayHaveRun');
  const silent = latest.headline === '';
  if (count === 1 || (silent && seconds === null)) return describeOutcome(latest);
  const telling = seconds !== null && (silent || seconds >= TELLING_DURATION_SEC);
  return dotted(
    describeResponse(latest),
    silent && latest.trigger,
    telling && t('about', { duration: formatRunDuration(seconds, 'long') }),
  );
}

function describeReach({ list, count, history }: CauseGroup, now: number): string | false {
  if (!history)
    return t('onlyNewest', { count: list.runs.length, total: formatTotal(list.total ?? 0) });
  return count > 1 && t('first', { ago: formatAgo(history.firstAt, now) });
}

interface CauseCardProps {
  group: CauseGroup;
  /** Where the runs come from, unless the screen's title says so. */
  source: string;
  now: number;
  onPress: () => void;
}

export function CauseCard({ group, source, now, onPress }: CauseCardProps): ReactNode {
  const { latest, count, history } = group;
  const latestAgo = formatAgo(latest.createdAt, now);
  const facts = dotted(describeReach(group, now), describeRuns(group));
  return (
    <Group>
      <Touchable feedback="highlight" testID="cause-row" onPress={onPress}>
        <Cell gap={6}>
          <Badged badge={history?.isNew && <Badge label={t('new')} tone="down" />}>
            <Text variant="caption">{source || facts}</Text>
          </Badged>
          <Text variant="mono" fontSize={14} numberOfLines={3}>
            {headlineOf(latest)}
          </Text>
          {source ? <Text variant="caption">{facts}</Text> : null}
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
