import { ActionRow, Cell, copyText, Group, Pill, PillRow, Section, Text } from '@midwatch/ui';
import { useReducer, type ReactNode } from 'react';

import { DEMO_KEY, demoHosts, type DemoServer } from '../fleet';
import { SWITCHES } from './switches';

/** What a user would type to add this demo server, and all that can be made to go wrong with it. */
export function ServerSwitches({ demo }: { demo: DemoServer }): ReactNode {
  // A stand-in's state is a plain object, so React has to be told of a change.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const host = demoHosts.at(demo.host);
  const project = host?.state.projects[demo.projectId];
  if (!host || !project) return null;
  const target = { state: host.state, project };
  const connection = { Address: host.endpoint, Project: demo.projectId, 'Test key': DEMO_KEY };

  return (
    <>
      <Group>
        {Object.entries(connection).map(([title, value]) => (
          <ActionRow
            key={title}
            title={title}
            subtitle={value}
            onPress={() => void copyText(value)}
          />
        ))}
      </Group>
      <Section footer="The app sees a switch at its next check. A reload resets them all.">
        {Object.entries(SWITCHES).map(([heading, switches]) => (
          <Cell key={heading} role="group" aria-label={heading} paddingBottom="sm">
            <Text variant="label">{heading}</Text>
            <PillRow>
              {switches.map(({ label, isOn, press }) => (
                <Pill
                  key={label}
                  label={label}
                  selected={isOn(target)}
                  onPress={() => {
                    press(target);
                    redraw();
                  }}
                />
              ))}
            </PillRow>
          </Cell>
        ))}
      </Section>
    </>
  );
}
