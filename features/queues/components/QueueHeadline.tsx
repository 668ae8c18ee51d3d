import { isHeldUp, type QueueReading, type QueueReport } from '@midwatch/core';
import { Badge, Figures, formatNumber, type Glyph, ScreenTitle, type Tone } from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { queueImpact, queueTitle, t } from '../strings';
import { formatRate, readingWord } from '../words';

const LOOKS: Record<QueueReading['kind'], { icon: Glyph; tone: Tone }> = {
  empty: { icon: CircleCheck, tone: 'healthy' },
  keepingUp: { icon: CircleCheck, tone: 'healthy' },
  draining: { icon: TrendingDown, tone: 'accent' },
  growing: { icon: TriangleAlert, tone: 'degraded' },
  notDraining: { icon: CirclePause, tone: 'secondary' },
  tooFewSamples: { icon: CircleQuestionMark, tone: 'secondary' },
};

function rateOf(reading: QueueReading | null): string {
  if (reading && 'perMinute' in reading) return formatRate(reading.perMinute);
  return reading?.kind === 'notDraining' && reading.unchanged
    ? formatNumber(0)
    : t('unknownFigure');
}

function figuresOf(report: QueueReport): ComponentProps<typeof Figures>['figures'] {
  const { size, reading, failedJobs } = report;
  const failed = failedJobs && {
    value: formatNumber(failedJobs.count),
    caption: failedJobs.rise > 0 ? t('failedNew', { count: failedJobs.rise }) : t('failed'),
  };
  return [
    {
      value: size === null ? t('unknownFigure') : formatNumber(size),
      caption: t('waiting'),
      color: isHeldUp(report) ? 'degraded' : 'text',
    },
    { value: rateOf(reading), caption: t('aMinute') },
    ...(failed ? [failed] : []),
  ];
}

/** The queue's name, who feels it, its reading and its figures. */
export function QueueHeadline({
  report,
  stale,
}: {
  report: QueueReport;
  stale: boolean;
}): ReactNode {
  const { icon, tone } = LOOKS[report.reading?.kind ?? 'tooFewSamples'];
  return (
    <>
      <ScreenTitle
        title={queueTitle(report.name)}
        subtitle={queueImpact(report.name)}
        badge={
          <Badge
            label={readingWord(report)}
            icon={icon}
            tone={stale ? 'secondary' : isHeldUp(report) ? 'degraded' : tone}
          />
        }
      />
      <Figures figures={figuresOf(report)} />
    </>
  );
}
