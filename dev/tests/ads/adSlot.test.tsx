import { MINUTE, SECOND } from '@midwatch/core';
import { addServer, checkTier, updatePresence } from '@midwatch/state';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { createStandInAds } from '../../ads/standInAds';
import { createStandInBilling } from '../../billing/standInBilling';
import { createStandInNetwork } from '../../server/network';
import { renderApp } from '../support/renderApp';
import { createTestRuntime, memoryStorage } from '../support/runtime';
import { pass } from './pass';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

/** The stand-in, with a note of every call that crosses the interface. */
function watchedAds(outcome) {
  const standIn = createStandInAds(memoryStorage(), outcome);
  const calls = [];
  const noted =
    (name) =>
    (...args) => {
      calls.push([name, ...args]);
      return standIn[name]();
    };
  function Banner(props) {
    useEffect(() => void calls.push(['mount']), []);
    useEffect(() => void calls.push(['Banner', props]));
    return <standIn.Banner {...props} />;
  }
  return {
    ...standIn,
    Banner,
    start: noted('start'),
    reportAd: noted('reportAd'),
    showPrivacyChoices: noted('showPrivacyChoices'),
    calls,
    count: (name) => calls.filter(([called]) => called === name).length,
    requests: () => standIn.network.getState().requests,
    answerForm: (consented) => act(async () => standIn.network.getState().answerForm(consented)),
  };
}

async function launch({ outcome = 'fill', tier = 'free', delayMs = 0, url = '/', prepare } = {}) {
  const network = createStandInNetwork({ delayMs });
  const server = network.add('shop.test');
  const ads = watchedAds(outcome);
  const billing = createStandInBilling(memoryStorage(), tier);
  const runtime = createTestRuntime({ fetch: network.fetch, ads, billing });
  await addServer(runtime, { ...server, name: 'Shop', kind: 'selfHosted' }, server.key);
  const app = { runtime, server, ads, billing };
  prepare?.(app);
  renderApp(runtime, url);
  await pass(2 * SECOND);
  return app;
}

const slot = () => screen.queryByTestId('ad-slot');
const banner = () => screen.queryByText(/Placeholder banner/);
const verdict = () => screen.getByTestId('server-status');

async function press(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await pass(SECOND);
  }
}

it('calls no provider on Pro, on Home or in Settings', async () => {
  const { ads } = await launch({ tier: 'pro' });
  expect(verdict()).toHaveTextContent('Healthy');
  expect(slot()).toBeNull();
  await press('Settings');
  expect(screen.queryByText('Privacy choices')).toBeNull();
  expect(ads.calls).toEqual([]);
});

it('calls no provider until the store has named the tier, and then waits for an entry', async () => {
  const { runtime, ads, billing } = await launch({
    prepare: (app) => app.billing.shop.setState({ answer: 'unreachable' }),
  });
  await pass(SECOND);
  billing.shop.setState({ answer: 'grant' });
  await act(() => checkTier(runtime));
  expect(slot()).toBeNull();
  expect(ads.calls).toEqual([]);

  await press('Settings');
  act(() => router.back());
  await pass(SECOND);
  expect(banner()).toBeOnTheScreen();
});

it('starts the provider only after health has had its turn', async () => {
  const { ads } = await launch({ delayMs: 3 * SECOND });
  expect(slot()).toBeOnTheScreen();
  expect(ads.calls).toEqual([]);
  await pass(7 * SECOND);
  expect(banner()).toBeOnTheScreen();
});

it.each(['hang', 'hangAtStart'])(
  'shows verdicts through a %s, and gives up after 10 s',
  async (outcome) => {
    const { ads, server } = await launch({ outcome });
    expect(ads.count('start')).toBe(1);
    expect(verdict()).toHaveTextContent('Healthy');
    server.state.failing = ['cache'];
    await press('Refresh');
    expect(verdict()).toHaveTextContent('Down');
    await pass(6 * SECOND);
    expect(slot()).toBeOnTheScreen();
    await pass(2 * SECOND);
    expect(slot()).toBeNull();
  },
);

it('loads afresh, without waiting for another check, when Home is mounted anew', async () => {
  const { ads } = await launch();
  act(() => router.replace('/settings'));
  act(() => router.replace('/'));
  await pass(SECOND);
  expect(banner()).toBeOnTheScreen();
  expect([ads.count('start'), ads.count('mount')]).toEqual([1, 2]);
});

it('requests no ad off Home, in the background, offline or behind the lock', async () => {
  const { runtime, ads } = await launch();
  const absences = [
    (away) => (away ? router.push('/settings') : router.back()),
    (away) => updatePresence(runtime, { foreground: !away }),
    (away) => updatePresence(runtime, { online: !away }),
    (away) => updatePresence(runtime, { locked: away }),
  ];
  for (const [earlier, setAway] of absences.entries()) {
    act(() => setAway(true));
    await pass(3 * MINUTE);
    expect(ads.requests()).toBe(earlier + 1);
    act(() => setAway(false));
    await pass(SECOND);
    expect(ads.requests()).toBe(earlier + 2);
  }
  expect([ads.count('start'), ads.count('mount')]).toEqual([1, 1]);
});

it('keeps its ad, undisturbed, through health polls and a failed refresh', async () => {
  const { ads, server } = await launch();
  const before = ads.calls.length;
  ads.network.setState({ outcome: 'nofill' });
  server.state.failing = ['cache'];
  await pass(100 * SECOND);
  expect(verdict()).toHaveTextContent('Down');
  expect(ads.requests()).toBe(2);
  expect(banner()).toBeOnTheScreen();
  expect(ads.calls).toHaveLength(before);
});

it('requests no ad before consent, and stays whole when it is refused', async () => {
  const { ads } = await launch({ prepare: (app) => app.ads.network.setState({ consented: null }) });
  await ads.answerForm(false);
  await pass(SECOND);
  expect(ads.calls).toEqual([['start']]);
  expect(slot()).toBeNull();
  expect(verdict()).toHaveTextContent('Healthy');
});

it('starts the provider before its privacy form, when Settings is opened by a link', async () => {
  const { ads } = await launch({ url: '/settings' });
  await press('Privacy choices', 'Privacy choices');
  expect(ads.calls).toEqual([['start'], ['showPrivacyChoices']]);
});

it('tells the provider its size and whether it is active, and nothing else', async () => {
  const { ads } = await launch();
  await press('Ad options', 'Privacy choices');
  await ads.answerForm(true);
  await press('Ad options', 'Report this ad');

  const drawings = ads.calls.filter(([name]) => name === 'Banner');
  expect(ads.calls.filter((call) => !drawings.includes(call))).toEqual([
    ['start'],
    ['mount'],
    ['showPrivacyChoices'],
    ['reportAd'],
  ]);
  for (const [, props] of drawings) {
    expect(props).toEqual({
      width: expect.any(Number),
      maxHeight: 60,
      active: expect.any(Boolean),
      onLoaded: expect.any(Function),
      onFailed: expect.any(Function),
    });
  }
});

it('hides a reported ad even when the report fails, and says so', async () => {
  const { ads } = await launch();
  ads.reportAd = () => Promise.reject(new Error('offline'));
  await press('Ad options', 'Report this ad');
  expect(slot()).toBeNull();
  expect(screen.getByText(/the report could not be sent/)).toBeOnTheScreen();
});
