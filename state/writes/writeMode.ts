import { advanceSession, SECOND, WRITE_SESSION_MS, type WriteSession } from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import { perRuntime, presenceOf, readClocks, type Runtime, useRuntime } from '../runtime';
import { findServer, serversOf } from '../servers';
import { settingsOf } from '../settings';
import { allowanceOf } from '../tier';

interface WriteMode {
  session: WriteSession;
  stopWatching: () => void;
}

/** In memory only, so every launch starts with write mode off. */
const writeModeOf = perRuntime(() => createStore<WriteMode | null>(() => null));

export function turnWriteModeOff(runtime: Runtime): void {
  writeModeOf(runtime).getState()?.stopWatching();
  writeModeOf(runtime).setState(null, true);
}

/** The session as of this moment. One that has run out ends here. */
export function checkWriteSession(runtime: Runtime): WriteSession | null {
  const mode = writeModeOf(runtime).getState();
  const session = mode && advanceSession(mode.session, readClocks());
  if (session) writeModeOf(runtime).setState({ session });
  else turnWriteModeOff(runtime);
  return session;
}

/** Takes effect only on Pro and for the active server. */
export function turnWriteModeOn(runtime: Runtime, serverId: string): void {
  const server = findServer(runtime, serverId);
  const mayGoOn = (): boolean =>
    allowanceOf(runtime).writeMode &&
    settingsOf(runtime).getState().activeServerId === serverId &&
    // Any edit of a server replaces its record.
    findServer(runtime, serverId) === server;
  if (!server || !mayGoOn() || checkWriteSession(runtime)) return;

  const check = (): void => {
    if (mayGoOn()) checkWriteSession(runtime);
    else turnWriteModeOff(runtime);
  };
  const timer = setInterval(check, SECOND);
  const subscriptions = [settingsOf, serversOf, presenceOf].map((storeOf) =>
    storeOf(runtime).subscribe(check),
  );
  writeModeOf(runtime).setState({
    session: { serverId, leftMs: WRITE_SESSION_MS, checkedAt: readClocks() },
    stopWatching: () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  });
}

export function useWriteMode(serverId: string): boolean {
  return useStore(writeModeOf(useRuntime()), (mode) => mode?.session.serverId === serverId);
}

export function useWriteSecondsLeft(): number {
  return useStore(writeModeOf(useRuntime()), (mode) =>
    Math.round((mode?.session.leftMs ?? 0) / SECOND),
  );
}
