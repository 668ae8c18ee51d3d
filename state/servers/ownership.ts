import type { Server } from '@midwatch/core';
import type { QueryKey } from '@tanstack/react-query';

// Whatever is cached or stored under these names goes when its last server goes.

export function serverKey(serverId: string, ...rest: unknown[]): QueryKey {
  return ['server', serverId, ...rest];
}

export function serverRecord(serverId: string, name: string): string {
  return `server/${serverId}/${name}`;
}

/** For what the projects of one installation share, such as queues. */
export function installationKey({ endpoint }: Server, ...rest: unknown[]): QueryKey {
  return ['installation', endpoint, ...rest];
}

export function installationRecord({ endpoint }: Server, name: string): string {
  return `installation/${encodeURIComponent(endpoint)}/${name}`;
}
