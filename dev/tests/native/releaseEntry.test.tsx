// First, because it replaces the router's native modules.
import 'expo-router/testing-library';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { router } from 'expo-router';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { createStandInNetwork } from '../../server/network';

// Metro provides require.context, and Jest does not.
jest.mock('@midwatch/mobile/root/routeFiles', () => ({
  routeFiles: jest.requireActual('expo-router/testing-library').getMockContext('./mobile/app'),
}));
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
  };
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('@midwatch/mobile');
const App = register.mock.calls.find(([name]) => name === 'main')[1]();

it('starts, checks a first server over HTTPS only, and offers no ad and no purchase', async () => {
  jest.useFakeTimers();
  const network = createStandInNetwork();
  const shop = network.add('shop.test');
  fetch.mockImplementation(network.fetch);

  render(<App />);

  fireEvent.press(await screen.findByRole('button', { name: 'Add your first server' }));
  const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
  const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  type('Name', 'Shop');
  type('Endpoint URL', 'http://localhost/v1');
  type('Project ID', shop.projectId);
  type('API key', shop.key);
  save();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(setItemAsync).not.toHaveBeenCalled();

  type('Endpoint URL', shop.endpoint);
  save();
  await screen.findByText(/1 of 1 servers? healthy/);
  expect(setItemAsync.mock.calls).toEqual([
    [expect.any(String), shop.key, { keychainAccessible: 'this device only' }],
  ]);
  expect(new Set(shop.requests.map(({ headers }) => headers['cache-control']))).toEqual(
    new Set(['no-store']),
  );
  expect(screen.queryByTestId('ad-slot')).toBeNull();

  act(() => router.push('/upgrade'));
  await screen.findByText('Purchases are not available in this build');
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
}, 180_000);
