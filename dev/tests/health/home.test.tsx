import { addServer, refreshServers, renewHealth, updatePresence } from '@midwatch/state';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createStandInNetwork } from '../../server';
import { renderApp } from '../support/renderApp';
import { createTestRuntime } from '../support/runtime';

const mockRedrawn = new Set();

jest.mock('../../../features/home/components/ServerCard', () => {
  const { memo, Profiler } = jest.requireActual('react');
  const { ServerCard } = jest.requireActual('../../../features/home/components/ServerCard');
  const Profiled = (props) => (
    <Profiler id={props.server.name} onRender={(name) => mockRedrawn.add(name)}>
      <ServerCard.type {...props} />
    </Profiler>
  );
  return { ServerCard: memo(Profiled) };
});

/** Effects wait for the end of an `act`, and the timers that they start need a second one. */
async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

const statuses = () => screen.getAllByTestId('server-status').map(({ props }) => props.children);

async function saveFleet(fleet, { isPro = true } = {}) {
  const network = createStandInNetwork();
  const runtime = createTestRuntime({ fetch: network.fetch, isPro });
  const servers = [];
  for (const [name, options] of Object.entries(fleet)) {
    const { endpoint, projectId, key } = network.add(`${name}.test`, options);
    servers.push(await addServer(runtime, { name, kind: 'selfHosted', endpoint, projectId }, key));
  }
  return { network, runtime, servers };
}

test('one server’s answer redraws its own card and the header, even when the cards move', async () => {
  const { network, runtime, servers } = await saveFleet({ a: {}, b: {}, c: {} });
  renderApp(runtime);
  await settle();
  expect(screen.getByText('3 of 3 servers healthy')).toBeTruthy();

  mockRedrawn.clear();
  network.at('c.test').state.failing = ['cache'];
  void refreshServers(runtime, [servers[2]]);
  await settle();

  expect(screen.getByText('2 of 3 servers healthy')).toBeTruthy();
  expect(statuses()).toEqual(['Down', 'Healthy', 'Healthy']);
  expect([...mockRedrawn]).toEqual(['c']);
});

test('saved verdicts are drawn before any request, and a damaged one costs no other', async () => {
  const { runtime, servers } = await saveFleet({ a: {}, b: { failing: ['db'] }, c: {} });
  jest.useFakeTimers();
  servers.forEach((server) => renewHealth(runtime, server));
  await settle();
  const { storage, vault } = runtime.services;
  storage.set(`server/${servers[2].id}/snapshot`, '{"version":1,"state":{}}');

  const fetch = jest.fn(() => new Promise(() => {}));
  renderApp(createTestRuntime({ fetch, storage, vault }));
  expect(statuses()).toEqual(['Down', 'Unknown', 'Healthy']);
  expect(fetch).not.toHaveBeenCalled();

  await settle();
  expect(screen.getByText('Some saved data could not be read')).toBeTruthy();
  fireEvent.press(screen.getByText('Dismiss'));
  expect(screen.queryByText('Some saved data could not be read')).toBeNull();
});

test('one banner points at the connection when every host is silent or the phone is offline', async () => {
  const { runtime } = await saveFleet({ a: { fault: 'reset' }, b: { fault: 'reset' } });
  renderApp(runtime);
  await settle();
  expect(screen.getByText('No server can be reached')).toBeTruthy();

  act(() => updatePresence(runtime, { online: false }));
  expect(screen.getByText('This phone is offline')).toBeTruthy();
  expect(screen.queryByText('No server can be reached')).toBeNull();
});

test('a card past the free tier is still checked, says that it needs Pro and leads to Upgrade', async () => {
  const { runtime } = await saveFleet({ a: {}, b: {}, c: { failing: ['db'] } }, { isPro: false });
  renderApp(runtime);
  await settle();
  expect(statuses()).toEqual(['Down', 'Healthy', 'Healthy']);
  fireEvent.press(screen.getByText('Needs Pro to open'));
  await settle();
  expect(screen).toHavePathname('/upgrade');
});
