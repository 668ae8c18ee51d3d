import { failureOf, isUnsettled } from '@midwatch/core';
import { settleChanges, useChanges, useRuntime } from '@midwatch/state';
import { Button, EmptyState, Screen, ScreenFooter, ScreenTitle, ScrollBody } from '@midwatch/ui';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useEffect } from 'react';
import { FailureNotice, useRouteServer } from '../../common';
import { UndoableChange } from '../components/UndoableChange';
import { t } from '../strings';

export function ChangesScreen(): ReactNode {
  const runtime = useRuntime();
  const server = useRouteServer();
  const changes = useChanges(server.id);
  const {
    mutate: settle,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => settleChanges(runtime, server),
  });
  useEffect(() => settle(), [settle]);

  return (
    <Screen>
      <ScrollBody>
        <ScreenTitle title={t('changes')} subtitle={t('changesSubtitle')} />
        {changes.map((change) => (
          <UndoableChange key={change.id} change={change} />
        ))}
        {changes.length === 0 && (
          <EmptyState icon={History} title={t('noChanges')} detail={t('noChangesDetail')} />
        )}
      </ScrollBody>
      {changes.some(isUnsettled) && (
        <ScreenFooter>
          {error && <FailureNotice title={t('checkFailed')} failure={failureOf(error)} />}
          <Button label={t('checkAgain')} look="quiet" busy={isPending} onPress={settle} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
