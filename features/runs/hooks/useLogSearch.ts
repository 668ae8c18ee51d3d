import {
  type Amount,
  findInLog,
  MOST_LOG_MATCHES,
  type RunOutput,
  type TextSpan,
} from '@midwatch/core';
import { useDeferredValue, useMemo, useState } from 'react';

export interface LogSearch {
  typed: string;
  type: (text: string) => void;
  matches: Record<keyof RunOutput, TextSpan[]>;
  /** Null while nothing is sought. */
  found: Amount | null;
  /** The current match's place among all of them, errors first. */
  place: number;
  current: TextSpan | undefined;
  currentPart: keyof RunOutput;
  step: (by: 1 | -1) => void;
}

export function useLogSearch({ errors, logs }: RunOutput): LogSearch {
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(0);
  const sought = useDeferredValue(typed);
  const matches = useMemo(
    () => ({ errors: findInLog(errors, sought), logs: findInLog(logs, sought) }),
    [errors, logs, sought],
  );
  const [inErrors, inLogs] = [matches.errors.length, matches.logs.length];
  const count = inErrors + inLogs;
  return {
    typed,
    type: (text) => {
      setTyped(text);
      setPlace(0);
    },
    matches,
    found:
      sought.trim() === ''
        ? null
        : { count, atLeast: Math.max(inErrors, inLogs) === MOST_LOG_MATCHES },
    place,
    current: matches.errors[place] ?? matches.logs[place - inErrors],
    currentPart: place < inErrors ? 'errors' : 'logs',
    step: (by) => setPlace((place + by + count) % count),
  };
}
