import {
  BACKLOG_LIMIT,
  DAY,
  HOUR,
  MINUTE,
  type QueueReport,
  type QueueSamples,
  splitAtGaps,
} from '@midwatch/core';
import {
  Cell,
  formatClock,
  formatDuration,
  Group,
  Pill,
  PillRow,
  TimeChart,
  View,
} from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { queueTitle, t } from '../strings';
import { readingText, toneOf } from '../words';

const RANGES = [
  { label: 'quarterHour', ms: 15 * MINUTE },
  { label: 'hour', ms: HOUR },
  { label: 'day', ms: DAY },
] as const;

function spokenSummary(report: QueueReport, shown: QueueSamples, rangeMs: number): string {
  const subject = { queue: queueTitle(report.name), range: formatDuration(rangeMs, 'long') };
  const [first, last] = [shown[0], shown.at(-1)];
  if (!first || !last) return t('chartEmpty', subject);
  return t('chartSummary', {
    ...subject,
    first: first.size,
    firstAt: formatClock(first.at),
    last: last.size,
    lastAt: formatClock(last.at),
    peak: Math.max(...shown.map(({ size }) => size)),
    reading: readingText(report),
  });
}

interface QueueChartProps {
  report: QueueReport;
  samples: QueueSamples;
  now: number;
  /** Beside the ranges. */
  children: ReactNode;
}

export function QueueChart({ report, samples, now, children }: QueueChartProps): ReactNode {
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const to = Math.max(now, report.recent.at(-1)?.at ?? now);
  // A visit that has just begun would be a speck at the edge of an hour.
  const fillsHour = samples.some(({ at }) => to - at > RANGES[0].ms && to - at <= HOUR);
  const rangeMs = chosenMs ?? (fillsHour ? HOUR : RANGES[0].ms);
  const past = samples.filter(({ at }) => at <= to);

  return (
    <View gap="xs" marginTop={-4}>
      <PillRow>
        {RANGES.map(({ label, ms }) => (
          <Pill
            key={label}
            label={t(label)}
            selected={ms === rangeMs}
            onPress={() => setChosenMs(ms)}
          />
        ))}
        <View marginLeft="auto">{children}</View>
      </PillRow>
      <Group>
        <Cell paddingTop="sm">
          <TimeChart
            key={rangeMs}
            stretches={splitAtGaps(past)}
            from={to - rangeMs}
            to={to}
            limit={BACKLOG_LIMIT}
            tone={toneOf(report)}
            summary={spokenSummary(
              report,
              past.filter(({ at }) => to - at <= rangeMs),
              rangeMs,
            )}
          />
        </Cell>
      </Group>
    </View>
  );
}
