import { type Absence, locksOnReturn } from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import {
  perRuntime,
  presenceOf,
  readClocks,
  type Runtime,
  updatePresence,
  useRuntime,
} from '../runtime';
import { settingsOf } from '../settings';
import type { AuthOutcome } from './DeviceAuth';

interface Lock {
  /** `covered` is the background, where it is not yet known whether the return will lock. */
  phase: 'open' | 'covered' | 'locked';
  absence: Absence | null;
  prompting: boolean;
  /** The last prompt was cancelled or failed, so the next one waits to be asked for. */
  refused: boolean;
  /** Auto-lock went off for want of a passcode, and the user has yet to dismiss the notice. */
  lacksPasscode: boolean;
}

export const lockOf = perRuntime((runtime) =>
  createStore<Lock>(() => ({
    phase: settingsOf(runtime).getState().autoLock ? 'locked' : 'open',
    absence: null,
    prompting: false,
    refused: false,
    lacksPasscode: false,
  })),
);

export function useLock<Selected>(select: (lock: Lock) => Selected): Selected {
  return useStore(lockOf(useRuntime()), select);
}

/** Locks as the app comes and goes, and holds back requests meanwhile. Returns how to stop. */
export function watchLock(runtime: Runtime): () => void {
  const lock = lockOf(runtime);
  const holdRequests = ({ phase }: Lock): void =>
    updatePresence(runtime, { locked: phase === 'locked' });
  holdRequests(lock.getState());
  const stops = [
    lock.subscribe(holdRequests),
    presenceOf(runtime).subscribe(({ foreground }, before) => {
      if (foreground && !before.foreground) comeBack(runtime);
      if (!foreground && before.foreground) leave(runtime, lock.getState().prompting);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

function leave(runtime: Runtime, duringPrompt: boolean): void {
  const lock = lockOf(runtime);
  if (!duringPrompt) lock.setState({ refused: false });
  if (lock.getState().phase === 'open' && settingsOf(runtime).getState().autoLock) {
    lock.setState({ phase: 'covered', absence: { since: readClocks(), duringPrompt } });
  }
}

function comeBack(runtime: Runtime): void {
  const lock = lockOf(runtime);
  const { absence } = lock.getState();
  if (!absence) return;
  const locks = locksOnReturn(absence, readClocks(), settingsOf(runtime).getState().idleTimeoutMin);
  lock.setState({ phase: locks ? 'locked' : 'open', absence: null });
}

export function dismissPasscodeNotice(runtime: Runtime): void {
  lockOf(runtime).setState({ lacksPasscode: false });
}

export function unlock(runtime: Runtime, prompt: string): Promise<void> {
  return setAutoLock(runtime, true, prompt);
}

/** Nothing changes unless the device's owner agrees, which also opens the app. */
export async function setAutoLock(
  runtime: Runtime,
  autoLock: boolean,
  prompt: string,
): Promise<void> {
  const lock = lockOf(runtime);
  if (lock.getState().prompting) return;
  lock.setState({ prompting: true });
  const outcome = await runtime.services.deviceAuth
    .authenticate(prompt)
    .catch((): AuthOutcome => 'refused');
  if (outcome === 'refused') return lock.setState({ prompting: false, refused: true });

  const lacksPasscode = outcome === 'noPasscode';
  settingsOf(runtime).setState({ autoLock: autoLock && !lacksPasscode });
  lock.setState({ phase: 'open', absence: null, prompting: false, refused: false, lacksPasscode });
  // The answer can arrive before the app is back in front, and the app may then stay away.
  if (!presenceOf(runtime).getState().foreground) leave(runtime, true);
}
