import { useEffect, useRef, useState } from 'react';
import { goHome } from '../common';

type Refusal = 'saveFailed' | 'deleteFailed';

interface ServerChange {
  done: boolean;
  refusal: Refusal | null;
  run: (change: () => Promise<unknown>, ifRefused: Refusal) => Promise<void>;
}

/** Runs the form's one save or delete, however often it is tapped, and then leads Home. */
export function useServerChange(): ServerChange {
  const [outcome, setOutcome] = useState<'done' | Refusal | null>(null);
  const begun = useRef(false);
  const done = outcome === 'done';

  // In an effect, so that the guard on typed text has stood down first.
  useEffect(() => {
    if (done) goHome();
  }, [done]);

  return {
    done,
    refusal: done ? null : outcome,
    run: async (change, ifRefused) => {
      if (begun.current) return;
      begun.current = true;
      try {
        await change();
        setOutcome('done');
      } catch {
        begun.current = false;
        setOutcome(ifRefused);
      }
    },
  };
}
