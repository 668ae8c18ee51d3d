import { type Server, serverSchema } from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';
import { readRecord } from '../storage';

/** Each server has a record of its own, so that a damaged one costs no other. */
export const SERVER_RECORD = 'server';

function readServers(runtime: Runtime): Server[] {
  return runtime.services.storage
    .getAllKeys()
    .filter((name) => name.endsWith(`/${SERVER_RECORD}`))
    .flatMap((name) => readRecord(runtime, name, serverSchema) ?? [])
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** The saved servers, oldest first. */
export const serversOf = perRuntime((runtime) => createStore<Server[]>(() => readServers(runtime)));

export function findServer(runtime: Runtime, serverId: string): Server | undefined {
  return serversOf(runtime)
    .getState()
    .find((server) => server.id === serverId);
}

export function useServers(): Server[] {
  return useStore(serversOf(useRuntime()));
}

export function useServer(serverId: string): Server | undefined {
  const runtime = useRuntime();
  return useStore(serversOf(runtime), () => findServer(runtime, serverId));
}
