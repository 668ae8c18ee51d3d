import { useWriteMode, type WriteOutcome } from '@midwatch/state';
import { useState } from 'react';

interface WriteProgress {
  busy: boolean;
  outcome: WriteOutcome | null;
  /** Follows a write that has been started, and gives its outcome. */
  follow: (write: Promise<WriteOutcome>) => Promise<WriteOutcome>;
  dismiss: () => void;
}

export function useWrite(serverId: string): WriteProgress {
  const [progress, setProgress] = useState<WriteOutcome | 'busy' | null>(null);
  const last = progress === 'busy' ? null : progress;
  const isOnAgain = useWriteMode(serverId) && last?.kind === 'blocked' && last.block === 'off';
  return {
    busy: progress === 'busy',
    outcome: isOnAgain ? null : last,
    follow: async (write) => {
      setProgress('busy');
      const outcome = await write;
      // A second tap is turned away at once, and the first one's outcome then replaces this.
      setProgress(outcome);
      return outcome;
    },
    dismiss: () => setProgress(null),
  };
}
