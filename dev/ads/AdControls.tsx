import { INITIAL_AD_SLOT } from '@midwatch/core';
import {
  adSlotOf,
  lastConsentOf,
  type Runtime,
  sendAdEvent,
  useAdSlot,
  useRuntime,
} from '@midwatch/state';
import { ActionRow, Cell, Pill, PillRow, Section } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AdOutcome } from './network';
import type { StandInAds } from './standInAds';

const OUTCOMES: [AdOutcome, string][] = [
  ['fill', 'Fill'],
  ['nofill', 'No fill'],
  ['hang', 'Hang'],
  ['throw', 'Throw'],
  ['tooTall', 'Too tall'],
  ['error', 'Error at start'],
  ['hangAtStart', 'Hang at start'],
];

function replayLaunch(runtime: Runtime): void {
  const slot = adSlotOf(runtime);
  const { conditions } = slot.getState();
  slot.setState(INITIAL_AD_SLOT);
  lastConsentOf(runtime).setState(null);
  // Later, so that the old banner has left the screen.
  setTimeout(() => sendAdEvent(runtime, { type: 'conditionsChanged', conditions }));
}

export function AdControls(): ReactNode {
  const runtime = useRuntime();
  const { network } = runtime.services.ads as StandInAds;
  const { outcome: chosen, requests, reports } = useStore(network);
  const phase = useAdSlot((slot) => slot.phase);

  function replayWithForm(): void {
    network.setState({ consented: null });
    replayLaunch(runtime);
  }

  return (
    <Section
      title="Ad network"
      footer={`Slot: ${phase}. Requests: ${requests}. Reports: ${reports}.`}
    >
      <Cell>
        <PillRow>
          {OUTCOMES.map(([outcome, label]) => (
            <Pill
              key={outcome}
              label={label}
              selected={outcome === chosen}
              onPress={() => network.setState({ outcome })}
            />
          ))}
        </PillRow>
      </Cell>
      <ActionRow
        title="Play it as at launch"
        subtitle="Otherwise it meets the next refresh"
        onPress={() => replayLaunch(runtime)}
      />
      <ActionRow title="Play it with a consent form first" onPress={replayWithForm} />
    </Section>
  );
}
