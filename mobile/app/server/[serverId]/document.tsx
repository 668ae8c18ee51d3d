import { DocumentScreen } from '@midwatch/features/documents';
import { DocumentActions } from '@midwatch/features/write-mode';
import type { ReactNode } from 'react';

export { CrashedScreen as ErrorBoundary } from '@midwatch/features/dead-ends';

export default function DocumentRoute(): ReactNode {
  return <DocumentScreen Actions={DocumentActions} />;
}
