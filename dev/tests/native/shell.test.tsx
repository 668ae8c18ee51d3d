import { addServer } from '@midwatch/state';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { createStandIn } from '../../server';
import { renderApp } from '../support/renderApp';
import { createTestRuntime } from '../support/runtime';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@midwatch/features/users', () => ({
  UsersScreen: () => {
    throw new Error('a user’s e-mail address');
  },
}));
afterEach(() => jest.restoreAllMocks());

const button = (name) => screen.queryByRole('button', { name });
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function openServerAt(tab) {
  const { fetch, projectId, key } = createStandIn();
  const runtime = createTestRuntime({ fetch });
  const details = { name: 'Shop', kind: 'selfHosted', endpoint: 'https://shop.test/v1', projectId };
  const server = await addServer(runtime, details, key);
  renderApp(runtime, `/server/${server.id}/${tab}`);
  await settle();
}

test('a crashed screen shows nothing of its error, and leads home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openServerAt('users');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(screen.queryByText(/e-mail address/)).toBeNull();

  fireEvent.press(button('Go to the fleet'));
  await settle();
  expect(screen.getByText(/of 1 servers healthy/)).toBeOnTheScreen();
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

test('a sheet hides its screen from a screen reader, and going back closes the sheet first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openServerAt('health');
  fireEvent.press(button('Shop, switch server'));
  await settle();
  expect(button('Write mode')).toBeNull();

  if (Platform.OS === 'android') {
    // Android asks the newest listener first, and stops at one that returns true.
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  } else {
    fireEvent(screen.getByLabelText('Switch server'), 'accessibilityEscape');
  }
  await settle();
  expect(screen.queryByText('Switch server')).toBeNull();
  expect(button('Write mode')).toBeOnTheScreen();
});
