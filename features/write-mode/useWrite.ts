import { useWriteMode, type WriteOutcome } from '@midwatch/state';
import { showToast } from '@midwatch/ui';
import { useEffect, useRef, useState } from 'react';
import { outcomeTitle, t } from './strings';

interface WriteProgress {
  busy: boolean;
  outcome: WriteOutcome | null;
  /** Starts a write and gives its outcome. `signal` aborts if the user leaves meanwhile. */
  run: (write: (signal: AbortSignal) => Promise<WriteOutcome>) => Promise<WriteOutcome>;
  dismiss: () => void;
}

/** For a user who has left the screen that would have shown the outcome. */
function announceSetback({ kind }: WriteOutcome): void {
  if (kind === 'done') return;
  const wasUnanswered = kind === 'unconfirmed' || kind === 'notApplied';
  showToast(wasUnanswered ? outcomeTitle(kind) : t('nothingWritten'), 'error');
}

export function useWrite(serverId: string): WriteProgress {
  const [progress, setProgress] = useState<WriteOutcome | 'busy' | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const last = progress === 'busy' ? null : progress;
  const isOnAgain = useWriteMode(serverId) && last?.kind === 'blocked' && last.block === 'off';
  return {
    busy: progress === 'busy',
    outcome: isOnAgain ? null : last,
    run: async (write) => {
      if (running.current) return { kind: 'busy' };
      running.current = new AbortController();
      const { signal } = running.current;
      setProgress('busy');
      const outcome = await write(signal);
      running.current = null;
      if (signal.aborted) announceSetback(outcome);
      else setProgress(outcome);
      return outcome;
    },
    dismiss: () => setProgress(null),
  };
}
