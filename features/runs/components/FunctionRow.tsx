import type { ListedFunction } from '@midwatch/state';
import { Badge, dotted, Row, Text, View } from '@midwatch/ui';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { formatTotal, routes, useRouteServer } from '../../common';
import { t } from '../strings';

export function FunctionRow(listed: ListedFunction): ReactNode {
  const server = useRouteServer();
  const { fn } = listed;
  return (
    <Row
      testID="function-row"
      title={fn.name}
      subtitle={dotted(fn.runtime, !fn.enabled && t('disabled'), !fn.logging && t('unlogged'))}
      lines={2}
      onPress={() => router.navigate(routes.failedRuns(server.id, { functionId: fn.id }))}
    >
      <RecentTrouble {...listed} />
    </Row>
  );
}

function RecentTrouble({ tally, failure }: ListedFunction): ReactNode {
  if (!tally) return <Text variant="caption">{t(failure ? 'couldNotRead' : 'counting')}</Text>;
  const { failed, stuck } = tally;
  if (failed + stuck === 0) return <Text variant="caption">{t('noFailures')}</Text>;
  return (
    <View gap="xs">
      {failed > 0 && (
        <Badge
          tone="down"
          icon={ZapOff}
          label={t('failedBadge', { amount: formatTotal(failed) })}
        />
      )}
      {stuck > 0 && (
        <Badge
          tone="degraded"
          icon={Hourglass}
          label={t('stuckBadge', { amount: formatTotal(stuck) })}
        />
      )}
    </View>
  );
}
