import { type Download, useReceivedBytes } from '@midwatch/state';
import { formatBytes } from '@midwatch/ui';
import { t } from '../strings';

const STEP_BYTES = 100_000;

/** Tells a slow download from a server that hangs. Nothing for a light one. */
export function useDownloadLabel(download: Download): string | undefined {
  const bytes = useReceivedBytes(download, STEP_BYTES);
  return bytes > 0 ? t('downloading', { size: formatBytes(bytes) }) : undefined;
}
