import { type Tone, View } from '@midwatch/ui';
import type { ReactNode } from 'react';

const HEIGHT = 20;
const SHORTEST_BAR = 4;

/** Decoration beside the count and times, which say the same in words. */
export function Histogram({ bars, tone }: { bars: readonly number[]; tone: Tone }): ReactNode {
  // One lone run must not stand as tall as a burst.
  const scale = HEIGHT / Math.max(...bars, HEIGHT / SHORTEST_BAR);
  return (
    <View
      aria-hidden
      testID="cause-histogram"
      flexDirection="row"
      alignItems="flex-end"
      gap={2}
      height={HEIGHT}
    >
      {bars.map((runs, at) => (
        <View
          key={at}
          width={5}
          height={runs > 0 ? Math.max(runs * scale, SHORTEST_BAR) : 1}
          borderRadius={1.5}
          backgroundColor={runs > 0 ? tone : 'line'}
        />
      ))}
    </View>
  );
}
