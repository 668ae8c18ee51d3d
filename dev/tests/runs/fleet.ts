import { addServer } from '@midwatch/state';
import { createStandInNetwork } from '../../server';
import { createTestRuntime } from '../support/runtime';

const runtimes = [];
afterEach(() => runtimes.splice(0).forEach(({ queryClient }) => queryClient.clear()));

/** A runtime on stand-ins, with the text of each reply about functions. */
export function createFleet({ isPro = true, delayMs = 0, link = (send) => send } = {}) {
  const network = createStandInNetwork({ delayMs });
  const replies = [];
  const asked = [];
  const runtime = createTestRuntime({
    isPro,
    fetch: link(async (url, init) => {
      const { hostname, pathname } = new URL(url);
      const aboutFunctions = pathname.startsWith('/v1/functions');
      if (aboutFunctions) asked.push(hostname);
      const reply = await network.fetch(url, init);
      if (aboutFunctions) replies.push(await reply.clone().text());
      return reply;
    }),
  });
  runtimes.push(runtime);

  let added = 0;
  async function add(functions, { kind = 'selfHosted', ...options } = {}) {
    const host = `s${(added += 1)}.test`;
    const standIn = network.add(host, { ...options, project: { functions } });
    const { endpoint, projectId, key } = standIn;
    return {
      host,
      standIn,
      server: await addServer(runtime, { name: host, kind, endpoint, projectId }, key),
    };
  }
  return { runtime, add, replies, asked };
}

export async function oneServer(functions, options) {
  const fleet = createFleet();
  return { ...fleet, ...(await fleet.add(functions, options)) };
}
