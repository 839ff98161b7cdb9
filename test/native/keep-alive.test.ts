import { Platform } from 'react-native';
import notifyKit from 'react-native-notify-kit';

import { nativeKeepAlive } from '@/services/device/native-keep-alive';

jest.mock('expo-intent-launcher', () => ({}));

const isAndroid = Platform.OS === 'android';

// Only the native module is replaced, so the library's own validation of the arguments runs.
const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
};
const getNativeModule = jest.fn(() => nativeModule);
Object.defineProperty(notifyKit, 'native', { get: getNativeModule });

test('the service starts on Android, and iOS never touches the unlinked module', async () => {
  nativeKeepAlive.registerTask();
  expect(await nativeKeepAlive.start()).toBe(isAndroid);
  await nativeKeepAlive.stop();

  expect(getNativeModule.mock.calls.length > 0).toBe(isAndroid);
  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a start that the OS refuses resolves to false', async () => {
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('start not allowed'));
  expect(await nativeKeepAlive.start()).toBe(false);
});
