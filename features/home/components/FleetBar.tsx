import { usePalette } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneOfVerdict } from '../../health';
import { useStandings } from '../standings';

const HEIGHT = 6;
const CROWDED_FROM = 25;

/** One segment for each server, in the order of the cards. The count above it says the same in words. */
export function FleetBar(): ReactNode {
  const palette = usePalette();
  const tones = useStandings((standings) => standings.map(({ verdict }) => toneOfVerdict(verdict)));
  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: tones.length < CROWDED_FROM ? 3 : 1 }}>
      {tones.map((tone, place) => (
        <View
          key={place}
          style={{
            flex: 1,
            height: HEIGHT,
            borderRadius: HEIGHT / 2,
            backgroundColor: palette[tone],
          }}
        />
      ))}
    </View>
  );
}
