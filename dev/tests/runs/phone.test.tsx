import { act, fireEvent, screen } from 'expo-router/testing-library';
import { makeFunction, makeRuns } from '../../server';
import { renderApp } from '../support/renderApp';
import { slowLink } from '../support/slowLink';
import { createFleet, oneServer } from './fleet';

const PATIENCE = { timeout: 10_000 };

test('on a phone, a function leads to its failed runs and to a masked log', async () => {
  const runs = [
    ...makeRuns(3, { errors: 'Error: no', logs: 'password=hunter2' }),
    ...makeRuns(5, { status: 'completed' }),
  ];
  const { runtime, server } = await oneServer([makeFunction('f', { runs })]);
  renderApp(runtime, `/server/${server.id}/functions`);
  fireEvent.press(await screen.findByText('3 failed', {}, PATIENCE));
  await screen.findByText('3 runs', {}, PATIENCE);
  const rows = screen.getAllByTestId('run-row');
  expect(rows).toHaveLength(3);
  fireEvent.press(rows[1]);
  expect(await screen.findByText('password=••••••', {}, PATIENCE)).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('on a slow link, the view says how much has come until the cause shows', async () => {
  const { runtime, add } = createFleet({ link: slowLink(40_000) });
  const runs = makeRuns(1, { errors: 'Error: no', logs: ' '.repeat(250_000) });
  const { server } = await add([makeFunction('f', { runs })]);
  renderApp(runtime, `/server/${server.id}/failed-runs`);
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  await pass(4000);
  expect(screen.getByText('Downloading long logs: 100 kB so far')).toBeOnTheScreen();
  await pass(4000);
  expect(screen.getByText('Error: no')).toBeOnTheScreen();
  expect(screen.queryByText(/^Downloading/)).toBeNull();
});
