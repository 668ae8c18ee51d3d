import type { DocumentPath } from '@midwatch/core';
import { documentQuery, useRuntime } from '@midwatch/state';
import { Footnote, PagedList, Screen, ScreenTitle } from '@midwatch/ui';
import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import {
  QueryPlaceholder,
  RefreshButton,
  StaleNotice,
  useRouteParam,
  useRouteServer,
} from '../../common';
import { JsonLine } from '../components/JsonLine';
import { SystemFields } from '../components/SystemFields';
import { t } from '../strings';
import { useCollectionPath } from '../useCollectionPath';
import { useOutline } from '../useOutline';

interface DocumentScreenProps {
  /** Drawn as the footer, once the document is loaded. */
  Actions?: ComponentType<{ path: DocumentPath }>;
}

export function DocumentScreen({ Actions }: DocumentScreenProps): ReactNode {
  const runtime = useRuntime();
  const path = { ...useCollectionPath(), documentId: useRouteParam('documentId') };
  const options = documentQuery(runtime, useRouteServer(), path);
  // Read afresh on each visit, so that it is never older than the row that was tapped.
  const query = useQuery({ ...options, refetchOnMount: 'always' });
  const document = query.data;
  const { lines, toggle } = useOutline(document?.data);
  const refresh = (): Promise<void> =>
    runtime.queryClient.invalidateQueries({ queryKey: options.queryKey });

  return (
    <Screen>
      <Stack.Screen options={{ title: path.documentId }} />
      <PagedList
        items={lines}
        keyOf={(line) => line.id}
        renderRow={(line) => <JsonLine line={line} among={lines} onToggle={toggle} />}
        onRefresh={refresh}
        header={
          <>
            <ScreenTitle title={path.documentId}>
              <RefreshButton busy={query.isRefetching} onPress={refresh} />
            </ScreenTitle>
            {document && <StaleNotice query={query} />}
            {document && lines.length === 0 && <Footnote text={t('noFields')} />}
          </>
        }
        footer={
          document ? <SystemFields document={document} /> : <QueryPlaceholder query={query} />
        }
      />
      {document && Actions && <Actions key={path.documentId} path={path} />}
    </Screen>
  );
}
