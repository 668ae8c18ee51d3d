import type { Server } from '@midwatch/core';
import { createContext, useContext } from 'react';

export const RouteServerContext = createContext<Server | null>(null);

/** The server that the route names. Its layout has checked that it exists and may be opened. */
export function useRouteServer(): Server {
  const server = useContext(RouteServerContext);
  if (!server) throw new Error('useRouteServer works only under the server layout');
  return server;
}
