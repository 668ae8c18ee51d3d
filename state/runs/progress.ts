import type { CallOptions } from '@midwatch/client';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';

/** A heavy page of a list, or the run that was opened. One of each is on its way at most. */
export type Download = 'page' | 'run';

const receivedOf = perRuntime(() =>
  createStore<Record<Download, number>>(() => ({ page: 0, run: 0 })),
);

export function withProgress<Reply>(
  runtime: Runtime,
  download: Download,
  read: (options: CallOptions) => Promise<Reply>,
): Promise<Reply> {
  const onProgress = (bytes: number): void => receivedOf(runtime).setState({ [download]: bytes });
  return read({ onProgress }).finally(() => onProgress(0));
}

/** How much has come, in whole `step`s of bytes. */
export function useReceivedBytes(download: Download, step: number): number {
  return useStore(receivedOf(useRuntime()), (bytes) => Math.floor(bytes[download] / step) * step);
}
