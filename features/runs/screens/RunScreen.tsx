import {
  BackButton,
  Button,
  copyText,
  IconButton,
  NavBar,
  NavBarIcons,
  Screen,
  ScreenFooter,
} from '@midwatch/ui';
import { Stack } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { goBack, QueryPlaceholder, useRouteServer } from '../../common';
import { OutputView } from '../components/OutputView';
import { RunFacts } from '../components/RunFacts';
import { type RunPlace, useSteppedRun } from '../hooks/useSteppedRun';
import { reportOf } from '../reportOf';
import { useRunLink } from '../runLink';
import { t } from '../strings';
import { dotted, formatAmount } from '../words';

/** Execution Detail. */
export function RunScreen(): ReactNode {
  const server = useRouteServer();
  const link = useRunLink();
  const [runId, setRunId] = useState(link.runId);
  const { fn, steps, query } = useSteppedRun({ ...link, runId });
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
        title={steps && t('position', { place: steps.place, amount: formatAmount(steps.among) })}
        trailing={steps && <Steps {...steps} onStep={setRunId} />}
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
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

function Steps({
  newer,
  older,
  onStep,
}: RunPlace & { onStep: (runId: string) => void }): ReactNode {
  return (
    <NavBarIcons>
      <IconButton
        label={t('newerRun')}
        icon={ChevronUp}
        disabled={!newer}
        onPress={() => newer && onStep(newer.id)}
      />
      <IconButton
        label={t('olderRun')}
        icon={ChevronDown}
        disabled={!older}
        onPress={() => older && onStep(older.id)}
      />
    </NavBarIcons>
  );
}
