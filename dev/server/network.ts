import { createStandIn, type StandIn, type StandInOptions } from './standIn';
import { abortable, connectionFailure, pause, type Fetch } from './wire';

interface HostedStandIn extends StandIn {
  endpoint: string;
}

interface StandInNetwork {
  /** In-process. A host that was never added fails as an unknown name does. */
  fetch: Fetch;
  /** Puts a new stand-in on a host such as "shop.test". */
  add: (host: string, options?: StandInOptions) => HostedStandIn;
  /** The stand-in on that host. */
  at: (host: string) => HostedStandIn | undefined;
}

interface NetworkOptions {
  /** Each request's round trip. */
  delayMs?: number | ((url: URL) => number);
  /** Describes a host that was not added, when it is first needed. */
  discover?: (host: string) => StandInOptions | undefined;
}

export const endpointOf = (host: string): string => `https://${host}/v1`;

export function createStandInNetwork({
  delayMs = 0,
  discover,
}: NetworkOptions = {}): StandInNetwork {
  const hosts = new Map<string, HostedStandIn>();

  function add(host: string, options?: StandInOptions): HostedStandIn {
    const standIn = { ...createStandIn(options), endpoint: endpointOf(host) };
    hosts.set(host, standIn);
    return standIn;
  }

  function at(host: string): HostedStandIn | undefined {
    if (hosts.has(host)) return hosts.get(host);
    const options = discover?.(host);
    return options && add(host, options);
  }

  const fetch: Fetch = (address, init) =>
    abortable(init?.signal, async () => {
      const url = new URL(address);
      await pause(typeof delayMs === 'function' ? delayMs(url) : delayMs);
      const standIn = at(url.hostname);
      if (!standIn) throw connectionFailure('unknownHost');
      return standIn.fetch(address, init);
    });

  return { fetch, add, at };
}
