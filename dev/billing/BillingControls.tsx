import { checkTier, useRuntime } from '@midwatch/state';
import { Cell, Pill, PillRow, Section, SwitchRow, Text } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { StandInBilling, StoreAnswer } from './standInBilling';

const ANSWERS: [StoreAnswer, string][] = [
  ['grant', 'Succeed'],
  ['decline', 'Cancelled, or nothing to restore'],
  ['pending', 'Pending'],
  ['fail', 'Fail'],
  ['unreachable', 'Store unreachable'],
];

export function BillingControls(): ReactNode {
  const runtime = useRuntime();
  const { shop } = runtime.services.billing as StandInBilling;
  const current = useStore(shop);

  function setOwned(owned: boolean): void {
    shop.setState({ owned });
    void checkTier(runtime);
  }

  return (
    <Section title="App store">
      <SwitchRow
        title="The account owns Pro"
        subtitle="Turn it off for a lapse"
        value={current.owned}
        onChange={setOwned}
      />
      <Cell>
        <Text variant="caption">Buying and restoring</Text>
        <PillRow>
          {ANSWERS.map(([answer, label]) => (
            <Pill
              key={answer}
              label={label}
              selected={answer === current.answer}
              onPress={() => shop.setState({ answer })}
            />
          ))}
        </PillRow>
      </Cell>
    </Section>
  );
}
