import { BackButton, Button, copyText, dotted, NavBar, Screen, ScreenFooter } from '@midwatch/ui';
import { Stack } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { formatAmount, goBack, QueryPlaceholder, useRouteServer } from '../../common';
import { OutputView } from '../components/OutputView';
import { RunFacts } from '../components/RunFacts';
import { Steps } from '../components/Steps';
import { useDownloadLabel } from '../hooks/useDownloadLabel';
import { useSteppedRun } from '../hooks/useSteppedRun';
import { reportOf } from '../reportOf';
import { useRunLink } from '../runLink';
import { t } from '../strings';

/** Execution Detail. */
export function RunScreen(): ReactNode {
  const server = useRouteServer();
  const link = useRunLink();
  const { fn, position, steps, query } = useSteppedRun(link);
  const loadingLabel = useDownloadLabel('run');
  const run = query.data;
  const output = run?.output;
  const origin = dotted(server.name, fn?.name ?? link.functionId);
  return (
    <Screen>
      <Stack.Screen options={{ headerShown: false }} />
      <NavBar
        leading={
          <BackButton
            label={t(link.scope.of === 'waiting' ? 'waitingRuns' : 'failedRuns')}
            onPress={goBack}
          />
        }
        title={
          position && t('position', { place: position.place, amount: formatAmount(position.among) })
        }
        trailing={position && <Steps through="Run" {...steps} />}
      />
      {run && output ? (
        <>
          <OutputView
            key={run.id}
            run={run}
            output={output}
            header={<RunFacts run={run} fn={fn} />}
          />
          <ScreenFooter>
            <Button
              label={t('copy')}
              icon={Copy}
              onPress={() => void copyText(reportOf(run, output, origin))}
            />
          </ScreenFooter>
        </>
      ) : (
        <QueryPlaceholder query={query} loadingLabel={loadingLabel} />
      )}
    </Screen>
  );
}
