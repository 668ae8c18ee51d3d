import { FILTER_OPERATORS, type FilterOperator, type Server } from '../model';

/** What a tier may do. */
export interface Allowance {
  servers: number;
  conditions: number;
  operators: readonly FilterOperator[];
  writeMode: boolean;
  adFree: boolean;
}

export const UPGRADE_REASONS = ['servers', 'lapsed', 'writeMode', 'filters', 'ads'] as const;

/** The limit that sent the user to Upgrade. */
export type UpgradeReason = (typeof UPGRADE_REASONS)[number];

const FREE: Allowance = {
  servers: 2,
  conditions: 1,
  operators: ['equal', 'notEqual'],
  writeMode: false,
  adFree: false,
};
const PRO: Allowance = {
  servers: Infinity,
  conditions: 5,
  operators: FILTER_OPERATORS,
  writeMode: true,
  adFree: true,
};

export function allowanceFor(isPro: boolean): Allowance {
  return isPro ? PRO : FREE;
}

/** Past the limit, only the oldest servers open. `servers` is oldest first. */
export function mayOpenServer(
  allowance: Allowance,
  servers: readonly Server[],
  serverId: string,
): boolean {
  return servers.slice(0, allowance.servers).some((server) => server.id === serverId);
}
