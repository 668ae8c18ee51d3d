import { useRuntime, useServers } from '@midwatch/state';
import { Button, Pill, SectionTitle, SPACE, View } from '@midwatch/ui';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { addDemoServers, clearDemoServers, DEMO_SERVERS, demoBehind, FLEET_SIZES } from '../fleet';
import { ServerSwitches } from './ServerSwitches';

export function FleetControls({ onFleetChanged }: { onFleetChanged: () => void }): ReactNode {
  const runtime = useRuntime();
  const saved = useServers().map(demoBehind);
  // The small fleet is always offered, so that its servers can be added by hand.
  const offered = DEMO_SERVERS.filter((demo, at) => at < FLEET_SIZES.small || saved.includes(demo));
  const [chosen, choose] = useState(offered[0]);

  return (
    <>
      {saved.some(Boolean) ? (
        <Button
          look="quietDanger"
          label="Clear the demo servers"
          onPress={() => void clearDemoServers(runtime).then(onFleetChanged)}
        />
      ) : (
        <Button
          look="quiet"
          label="Load the demo servers"
          onPress={() => void addDemoServers(runtime, 'small').then(onFleetChanged)}
        />
      )}
      <View>
        <SectionTitle title="Demo server" />
        <ScrollView horizontal contentContainerStyle={{ gap: SPACE.sm }}>
          {offered.map((demo) => (
            <Pill
              key={demo.name}
              label={demo.name}
              selected={demo === chosen}
              onPress={() => choose(demo)}
            />
          ))}
        </ScrollView>
      </View>
      {chosen && <ServerSwitches demo={chosen} />}
    </>
  );
}
