import { allowanceFor } from '@midwatch/core';
import { Group, Row } from '@midwatch/ui';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { t } from '../strings';

const BENEFITS = [
  ['servers', Server],
  ['writeMode', Pencil],
  ['filters', ListFilter],
  ['ads', MegaphoneOff],
] as const;

export function Benefits(): ReactNode {
  return (
    <Group>
      {BENEFITS.map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          iconColor="accent"
          titleVariant="value"
          title={t(`${name}Benefit`)}
          subtitle={t(`${name}Detail`, { count: allowanceFor(true).conditions })}
        />
      ))}
    </Group>
  );
}
