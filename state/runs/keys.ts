import type { QueryKey } from '@tanstack/react-query';
import { serverKey } from '../servers';

export function runsKey(serverId: string, ...rest: unknown[]): QueryKey {
  return serverKey(serverId, 'runs', ...rest);
}

export function countsKey(serverId: string): QueryKey {
  return runsKey(serverId, 'counts');
}

export function functionsKey(serverId: string): QueryKey {
  return runsKey(serverId, 'functions');
}

/** All that holds a run's text. */
export function maskedKey(serverId: string, ...rest: unknown[]): QueryKey {
  return runsKey(serverId, 'masked', ...rest);
}

export function listsKey(serverId: string, ...rest: unknown[]): QueryKey {
  return maskedKey(serverId, 'lists', ...rest);
}
