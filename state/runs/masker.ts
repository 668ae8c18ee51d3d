import { createMasker, type Execution, maskRun, type Run, ServerError } from '@midwatch/core';
import { perRuntime } from '../runtime';
import { serversOf } from '../servers';
import { readSavedKeys } from '../servers/keys';
import { maskedKey } from './keys';

type MaskRun = (execution: Execution) => Run;

/** Gives a masker that knows every saved key. Keep it no longer than one load. */
export const maskerOf = perRuntime((runtime): (() => Promise<MaskRun>) => {
  serversOf(runtime).subscribe((servers, before) => {
    const known = new Set(before.map((server) => server.keyRef));
    if (servers.every((server) => known.has(server.keyRef))) return;
    // Runs that were masked before a key was saved may still show it.
    for (const { id } of servers)
      void runtime.queryClient.resetQueries({ queryKey: maskedKey(id) });
  });

  return async () => {
    const savedKeys = await readSavedKeys(runtime).catch(() => {
      throw new ServerError({ kind: 'keyMissing' });
    });
    const mask = createMasker(savedKeys);
    return (execution) => maskRun(execution, mask);
  };
});
