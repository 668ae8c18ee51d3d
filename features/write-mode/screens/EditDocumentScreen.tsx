import { targetName } from '@midwatch/core';
import { openedDocumentQuery, useRuntime } from '@midwatch/state';
import { Screen } from '@midwatch/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryPlaceholder, useRouteParam, useRouteServer } from '../../common';
import { EditForm } from '../components/EditForm';

export function EditDocumentScreen(): ReactNode {
  const query = useQuery(
    openedDocumentQuery(useRuntime(), useRouteServer(), {
      databaseId: useRouteParam('databaseId'),
      collectionId: useRouteParam('collectionId'),
      documentId: useRouteParam('documentId'),
    }),
  );
  return (
    <Screen>
      {query.data ? (
        // A link can point this screen at another document, which must not inherit the draft.
        <EditForm key={targetName(query.data.target)} {...query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
