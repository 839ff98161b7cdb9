import { render, screen, userEvent } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

// Jest has no require.context, so the same directory is read with the router's test loader.
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
// jest-expo has no mock of these native modules. The widget modules are mocked on iOS only.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
  const nativeModules = {
    PinnedNetwork: { addListener: jest.fn() },
    ...(isIos && {
      ExpoUI: {},
      ExpoWidgets: { Widget: jest.fn(() => ({ updateTimeline: jest.fn() })) },
    }),
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('@inthepocket/react-native-service-discovery', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID, AESEncryptionKey: { import: jest.fn() } };
});
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
// Fake timers let Jest exit although the app's polls and caches keep timers pending.
jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function renderRegisteredRoot() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  render(<Root />);
}

beforeAll(() => {
  jest.requireActual('@/index');
}, 300_000);

test('the entry defines the background task before any screen mounts', () => {
  expect(isTaskDefined('nightjar-background-sync')).toBe(true);
});

test('the entry renders Welcome, and the demo opens from it', async () => {
  renderRegisteredRoot();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Explore demo' }, { timeout: 60_000 }),
  );

  expect(await screen.findByText('OK', {}, { timeout: 60_000 })).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Leave demo' }));
}, 300_000);
