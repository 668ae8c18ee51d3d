import { createPause, type Pause } from '../http/rateLimit';
import { createSlots, type InSlot } from '../http/slots';
import type { Connection } from '../ServerClient';

/** As many connections as iOS opens to one host. More would only wait, with their clocks running. */
const SLOTS_A_HOST = 4;

/** What has been learnt about one endpoint, whichever of its projects asked. */
export interface Installation {
  version?: string;
  /** A ping on its way, which background calls wait for rather than send another. */
  awaitedVersion?: Promise<{ version: string }>;
  lastSuccessAt?: number;
  /** By route. Holds only those that some versions lack. */
  hasRoute: Map<string, boolean>;
}

export interface SharedState {
  host: { inSlot: InSlot; pause: Pause };
  installation: Installation;
  projectPause: Pause;
}

/** Clients come and go with their server's record. This lasts until the next launch. */
export function createSharedState(): (connection: Connection) => SharedState {
  const hostAt = oneEach(() => ({ inSlot: createSlots(SLOTS_A_HOST), pause: createPause() }));
  const installationAt = oneEach((): Installation => ({ hasRoute: new Map() }));
  const pauseOf = oneEach(createPause);
  return ({ endpoint, projectId }) => ({
    host: hostAt(new URL(endpoint).host),
    installation: installationAt(endpoint),
    projectPause: pauseOf(`${endpoint} ${projectId}`),
  });
}

function oneEach<Value>(make: () => Value): (name: string) => Value {
  const made = new Map<string, Value>();
  return (name) => {
    const value = made.get(name) ?? make();
    made.set(name, value);
    return value;
  };
}
