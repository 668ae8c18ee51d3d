import { lacksHealthScope, type Server } from '@midwatch/core';
import { useSnapshot } from '@midwatch/state';
import { Cell, Group, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { CheckedLine } from './CheckedLine';
import { ServerStatusBadge } from './StatusBadge';
import { VerdictLines } from './VerdictLines';
import { VerdictLinks } from './VerdictLinks';

export function Summary({ server }: { server: Server }): ReactNode {
  const { version, services } = useSnapshot(server);
  return (
    <Group testID="health-summary">
      <Cell gap="xs">
        <View
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          gap="xs"
          paddingBottom={2}
        >
          <ServerStatusBadge server={server} />
          <CheckedLine server={server} lead={version && t('version', { version })} />
        </View>
        {!lacksHealthScope(services) && <VerdictLines server={server} withAdvice />}
      </Cell>
      <VerdictLinks server={server} />
    </Group>
  );
}
