import { mayOpenServer, type Server } from '@midwatch/core';
import { useAllowance, useServers } from '@midwatch/state';
import { useMemo } from 'react';

/** The fleet, split by whether the tier may open each server. */
export function useOpenServers(): { open: Server[]; closed: Server[] } {
  const servers = useServers();
  const allowance = useAllowance();
  return useMemo(() => {
    const open = servers.filter(({ id }) => mayOpenServer(allowance, servers, id));
    return { open, closed: servers.filter((server) => !open.includes(server)) };
  }, [allowance, servers]);
}
