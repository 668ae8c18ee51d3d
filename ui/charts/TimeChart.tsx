import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Text } from '../text/Text';
import { formatClockSeconds, formatNumber } from '../words/intlFormats';
import { Plot, type PlotProps } from './Plot';
import { axisLevels, linearScale } from './scale';
import { clipStretches, nearestPoint } from './series';
import { t } from './strings';

const HEIGHT = 150;
const MARGIN = { top: 10, right: 5, bottom: 20, left: 8 };
const DIGIT_WIDTH = 6.5;

interface TimeChartProps extends PlotProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
}

/** A series over time, with its gaps drawn as gaps. A touch reads the nearest value. */
export function TimeChart({ summary, ...plot }: TimeChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState<number | null>(null);

  const shown = clipStretches(plot.stretches, plot.from);
  const highest = Math.max(plot.limit, ...shown.flat().map(({ size }) => size));
  const levels = axisLevels(highest);
  const top = Math.max(...levels);
  const y = linearScale([0, top], [HEIGHT - MARGIN.bottom, MARGIN.top]);
  const labelWidth = formatNumber(top).length * DIGIT_WIDTH;
  const x = linearScale([plot.from, plot.to], [labelWidth + MARGIN.left, width - MARGIN.right]);

  const touched = touchedAt === null ? undefined : nearestPoint(shown, touchedAt);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedAt(linearScale(x.range, x.domain)(nativeEvent.locationX));

  return (
    <View>
      <Text
        variant={touched ? 'label' : 'caption'}
        color={touched ? 'text' : 'secondary'}
        textAlign="right"
      >
        {touched
          ? t('point', { size: touched.size, time: formatClockSeconds(touched.at) })
          : t('hint')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
      >
        {/* A touch is located within the view that it hits, which must be the one above. */}
        <View style={{ pointerEvents: 'none' }}>
          {width > 0 && (
            <Plot
              {...plot}
              width={width}
              height={HEIGHT}
              x={x}
              y={y}
              levels={levels}
              touched={touched}
            />
          )}
        </View>
      </View>
    </View>
  );
}
