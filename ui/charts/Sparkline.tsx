import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, usePalette } from '../theme/theme';
import { linearScale } from './scale';
import { type ChartPoint, linePath } from './series';

const WIDTH = 56;
const HEIGHT = 20;
const STROKE = 1.6;

interface SparklineProps {
  points: readonly ChartPoint[];
  tone: Tone;
}

/** The shape of a series, with no scale. The words beside it speak for it. */
export function Sparkline({ points, tone }: SparklineProps): ReactNode {
  const palette = usePalette();
  if (points.length < 2) return null;

  const extent = (values: number[]): [number, number] => [Math.min(...values), Math.max(...values)];
  const x = linearScale(extent(points.map(({ at }) => at)), [STROKE, WIDTH - STROKE]);
  const y = linearScale(extent(points.map(({ size }) => size)), [HEIGHT - STROKE, STROKE]);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={linePath([points], { x, y })}
          fill="none"
          stroke={palette[tone]}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
