import type { DocumentPath, Server } from '@midwatch/core';
import { deleteDocument, deletePreviewQuery, useRuntime } from '@midwatch/state';
import { Button, Notice, showToast, Text } from '@midwatch/ui';
import { useQuery } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatTotal, QueryPlaceholder } from '../../common';
import { lossWords, t } from '../strings';
import { useWrite } from '../useWrite';
import { DeleteTarget } from './DeleteTarget';
import { OutcomeNotice } from './OutcomeNotice';

interface DeleteConfirmationProps {
  server: Server;
  path: DocumentPath;
  onDeleted: () => void;
}

/** The delete sheet's content. It offers no button until it has read what would be lost. */
export function DeleteConfirmation({
  server,
  path,
  onDeleted,
}: DeleteConfirmationProps): ReactNode {
  const runtime = useRuntime();
  const query = useQuery(deletePreviewQuery(runtime, server, path));
  const write = useWrite(server.id);
  if (!query.isSuccess || query.fetchStatus !== 'idle') return <QueryPlaceholder query={query} />;

  const preview = query.data;
  const { losses } = preview;
  const lossLines = losses.map((loss) =>
    lossWords(loss.kind, 'count' in loss ? { ...loss, total: formatTotal(loss.count) } : loss),
  );

  async function confirm(): Promise<void> {
    const { kind } = await write.run((signal) => deleteDocument(runtime, preview, signal));
    if (kind === 'changed') void query.refetch();
    if (kind !== 'done') return;
    showToast(t('deleted'));
    onDeleted();
  }

  return (
    <>
      {write.outcome?.kind === 'changed' && (
        <Notice title={t('changedBeforeDelete')} detail={t('changedBeforeDeleteDetail')} />
      )}
      <DeleteTarget server={server} preview={preview} />
      {losses.length > 0 && (
        <Notice
          tone="degraded"
          icon={TriangleAlert}
          title={t('lossesTitle')}
          detail={lossLines.map((line) => `• ${line}`).join('\n')}
        />
      )}
      <Text variant="caption" paddingHorizontal="xs">
        {t(losses.length > 0 ? 'undoRestHint' : 'undoHint')}
      </Text>
      <OutcomeNotice outcome={write.outcome} />
      <Button label={t('delete')} look="danger" busy={write.busy} onPress={confirm} />
    </>
  );
}
