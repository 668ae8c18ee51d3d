import { type Tone, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { toneOfVerdict } from '../../health';
import { useStandings } from '../standings';

const MOST_SEGMENTS = 16;

/** One segment for each server, or in a large fleet one for each run of like servers. */
function segmentsOf(tones: Tone[]): { tone: Tone; servers: number }[] {
  const segments: ReturnType<typeof segmentsOf> = [];
  for (const tone of tones) {
    const last = segments.at(-1);
    if (last?.tone === tone && tones.length > MOST_SEGMENTS) last.servers += 1;
    else segments.push({ tone, servers: 1 });
  }
  return segments;
}

/** Hidden from screen readers, since the count above it says the same in words. */
export function FleetBar(): ReactNode {
  const tones = useStandings((standings) => standings.map(({ verdict }) => toneOfVerdict(verdict)));
  return (
    <View aria-hidden flexDirection="row" gap={3}>
      {segmentsOf(tones).map(({ tone, servers }, place) => (
        <View
          key={place}
          flexGrow={servers}
          minWidth={6}
          height={6}
          borderRadius="round"
          backgroundColor={tone}
        />
      ))}
    </View>
  );
}
