import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { FONT_FAMILIES, type Tone, usePalette } from '../theme/theme';
import { formatClock, formatNumber } from '../words/intlFormats';
import type { Scale } from './scale';
import {
  areaPath,
  type ChartPoint,
  clipStretches,
  gapsOf,
  linePath,
  type Stretches,
} from './series';
import { t } from './strings';

const LABEL_SIZE = 11;
const GAP_LABEL_WIDTH = 60;
const SMALLEST_GAP_WIDTH = 3;
/** Where the clock labels stand, as shares of the width. */
const TIME_TICKS = [0, 1 / 3, 2 / 3];

export interface PlotProps {
  stretches: Stretches;
  from: number;
  to: number;
  /** Drawn as a dashed line. */
  limit: number;
  tone: Tone;
}

interface Layout {
  width: number;
  height: number;
  x: Scale;
  y: Scale;
  levels: number[];
  touched: ChartPoint | undefined;
}

function Label(props: TextProps): ReactNode {
  const { secondary } = usePalette();
  return (
    <Text fontFamily={FONT_FAMILIES.regular} fontSize={LABEL_SIZE} fill={secondary} {...props} />
  );
}

export function Plot(props: PlotProps & Layout): ReactNode {
  const { stretches, from, to, limit, tone, width, height, x, y, touched } = props;
  const palette = usePalette();
  const [left, right, bottom, top] = [x(from), x(to), y(0), Math.min(...y.range)];
  const shown = clipStretches(stretches, from);
  const marked = touched ?? shown.at(-1)?.at(-1);
  const levels = props.levels.filter((level) => Math.abs(y(level) - y(limit)) > LABEL_SIZE);
  const gaps = gapsOf(stretches, from, to)
    .map(([start, end]) => ({ start, x: x(start), width: x(end) - x(start) }))
    .filter((gap) => gap.width >= SMALLEST_GAP_WIDTH);

  return (
    <Svg width={width} height={height}>
      {gaps.map((gap) => (
        <G key={gap.start}>
          <Rect
            x={gap.x}
            y={top}
            width={gap.width}
            height={bottom - top}
            fill={palette.fill}
            opacity={0.5}
          />
          {gap.width >= GAP_LABEL_WIDTH && (
            <Label x={gap.x + gap.width / 2} y={top + 16} fontSize={10} textAnchor="middle">
              {t('gap')}
            </Label>
          )}
        </G>
      ))}
      {levels.map((level) => (
        <Line key={level} x1={left} x2={right} y1={y(level)} y2={y(level)} stroke={palette.line} />
      ))}
      {[...levels, limit].map((level) => (
        <Label key={level} x={left - 6} y={y(level) + 4} textAnchor="end">
          {formatNumber(level)}
        </Label>
      ))}
      {TIME_TICKS.map((share) => {
        const at = from + (to - from) * share;
        return (
          <Label key={share} x={x(at)} y={height - 3} textAnchor={share === 0 ? 'start' : 'middle'}>
            {formatClock(at)}
          </Label>
        );
      })}
      <Label x={right} y={height - 3} textAnchor="end">
        {t('now')}
      </Label>

      <Path d={areaPath(shown, { x, y })} fill={palette[tone]} opacity={0.14} />
      <Line
        x1={left}
        x2={right}
        y1={y(limit)}
        y2={y(limit)}
        stroke={palette.secondary}
        strokeDasharray="4 3"
      />
      <Path
        d={linePath(shown, { x, y })}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {touched && (
        <Line
          x1={x(touched.at)}
          x2={x(touched.at)}
          y1={top}
          y2={bottom}
          stroke={palette.secondary}
        />
      )}
      {marked && <Circle cx={x(marked.at)} cy={y(marked.size)} r={4} fill={palette[tone]} />}
    </Svg>
  );
}
