import { SECOND } from '@midwatch/core';
import { addServer, updatePresence } from '@midwatch/state';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { createStandInNetwork, pileUp } from '../../server';
import { renderApp } from '../support/renderApp';
import { createTestRuntime } from '../support/runtime';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

it('samples an open queue every 5 s, only while it is on show and its server is well', async () => {
  const network = createStandInNetwork();
  const { endpoint, projectId, key, state, requests } = network.add('shop.test', {
    queues: { functions: pileUp({ from: 100, perMinute: 90 }) },
  });
  const runtime = createTestRuntime({ fetch: network.fetch });
  await addServer(runtime, { name: 'Shop', kind: 'selfHosted', endpoint, projectId }, key);
  async function samplesIn(ms) {
    requests.length = 0;
    await pass(ms);
    return requests.filter(({ path }) => path.endsWith('/queue/functions')).length;
  }

  renderApp(runtime);
  await pass(SECOND);
  await pass(19 * SECOND);
  fireEvent.press(screen.getByRole('button', { name: 'Queues' }));
  fireEvent.press(screen.getByTestId('queue-row'));
  await pass(SECOND);
  expect(screen.getByText(/reaches 1,000 in about 10 minutes/)).toBeTruthy();
  expect(screen.getByText('Live, every 5 s')).toBeTruthy();
  expect(await samplesIn(15 * SECOND)).toBe(3);

  const chart = screen.getByLabelText(/^Functions queue over the last 15 minutes/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByText(/^10\d at \d\d:\d\d:\d\d$/)).toBeTruthy();

  fireEvent.press(screen.getByText('Waiting runs'));
  expect(await samplesIn(15 * SECOND)).toBe(0);
  act(() => router.back());

  state.queuesFailing = true;
  await pass(15 * SECOND);
  expect(screen.getByText('Queue checks are failing')).toBeTruthy();
  expect(await samplesIn(30 * SECOND)).toBe(0);

  act(() => updatePresence(runtime, { online: false }));
  expect(screen.getByText(/What you see is stale/)).toBeTruthy();
});

async function openQueuesPill(queues) {
  const network = createStandInNetwork();
  const { endpoint, projectId, key } = network.add('shop.test', { queues });
  const runtime = createTestRuntime({ fetch: network.fetch });
  await addServer(runtime, { name: 'Shop', kind: 'selfHosted', endpoint, projectId }, key);
  renderApp(runtime);
  await pass(SECOND);
  await pass(19 * SECOND);
  fireEvent.press(screen.getByRole('button', { name: /^Queues/ }));
  return async function goOffline() {
    act(() => updatePresence(runtime, { online: false }));
    await pass(SECOND);
  };
}

it('does not say that no jobs are waiting on the strength of stale readings', async () => {
  const goOffline = await openQueuesPill({});
  expect(screen.getByText('No jobs are waiting')).toBeTruthy();
  await goOffline();
  expect(screen.getByText('No jobs seen, but some readings are stale')).toBeTruthy();
});

it('greys the badge of a stale queue', async () => {
  const goOffline = await openQueuesPill({ mails: pileUp({ from: 2000, perMinute: 900 }) });
  fireEvent.press(screen.getByTestId('queue-row'));
  await pass(SECOND);
  const grey = { color: StyleSheet.flatten(screen.getByText('waiting').props.style).color };
  expect(screen.getByText('Growing')).not.toHaveStyle(grey);
  await goOffline();
  expect(screen.getByText('Growing')).toHaveStyle(grey);
});
