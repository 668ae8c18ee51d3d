import { SECOND } from '@midwatch/core';

/** Watches what the app sends to each host. */
export function trafficMeter(send) {
  const hosts = new Map();

  function trafficTo(address: string) {
    const { host } = new URL(address);
    if (!hosts.has(host)) {
      hosts.set(host, { sent: {}, open: 0, mostOpen: 0, quietUntil: 0, sentWhileLimited: 0 });
    }
    return hosts.get(host);
  }

  async function fetch(url: string, init: RequestInit) {
    const traffic = trafficTo(url);
    const route = new URL(url).pathname;
    traffic.sent[route] = (traffic.sent[route] ?? 0) + 1;
    // Those that leave in the same instant as the 429 arrives have crossed it on the wire.
    if (traffic.limitedAt < Date.now() && Date.now() < traffic.quietUntil) {
      traffic.sentWhileLimited += 1;
    }
    traffic.open += 1;
    traffic.mostOpen = Math.max(traffic.mostOpen, traffic.open);
    let open = true;
    const close = () => {
      if (open) traffic.open -= 1;
      open = false;
    };
    init.signal.addEventListener('abort', close);

    const response = await send(url, init).finally(close);
    if (response.status === 429) {
      traffic.limitedAt = Date.now();
      traffic.quietUntil = Number(response.headers.get('X-RateLimit-Reset')) * SECOND;
    }
    return response;
  }

  return { fetch, trafficTo };
}
