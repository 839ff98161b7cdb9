import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AppState, Linking, Platform } from 'react-native';
import notifyKit, { AndroidImportance } from 'react-native-notify-kit';

import { COLORS } from '@/constants/theme';

import { retainHeadlessRuntime } from './headless-task';
import type { KeepAliveService } from './keep-alive';

const CHANNEL_ID = 'relay-connection';

// notify-kit is linked on Android only. It resolves its native module on the first call.
const isAndroid = Platform.OS === 'android';

let finishHeadlessTask: (() => void) | undefined;

async function startForegroundService(): Promise<void> {
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: 'Listening for alerts',
    description: 'Shown while push is on. Turning this off does not stop alerts.',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifyKit.displayNotification({
    id: CHANNEL_ID,
    title: 'Push alerts are on',
    body: 'Nightjar stays running to receive them.',
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      onlyAlertOnce: true,
      // The expo-notifications config plugin generates this drawable.
      smallIcon: 'notification_icon',
      color: COLORS.accent,
    },
  });
}

export const nativeKeepAlive: KeepAliveService = {
  platform: isAndroid ? 'android' : 'ios',

  registerTask() {
    if (!isAndroid) return;
    // React Native runs timers in the background only while a headless task is pending.
    notifyKit.registerForegroundService(
      () => new Promise((resolve) => (finishHeadlessTask = resolve)),
    );
    // notify-kit requires a handler. A tap on the service's notification only opens the app.
    notifyKit.onBackgroundEvent(async () => {});
  },

  async start() {
    if (!isAndroid) return false;
    // Android 12 and later refuse a start from the background while the app is battery-optimized.
    const startResult = startForegroundService().then(
      () => true,
      () => false,
    );
    if (AppState.currentState === 'background') retainHeadlessRuntime(startResult);
    return startResult;
  },

  async stop() {
    if (!isAndroid) return;
    finishHeadlessTask?.();
    await notifyKit.stopForegroundService();
  },

  async getBackgroundLimits() {
    return {
      isPowerSaving: await isLowPowerModeEnabledAsync(),
      isBatteryOptimized: isAndroid && (await isBatteryOptimizationEnabledAsync()),
    };
  },

  async openBatterySettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },

  openAppSettings: () => Linking.openSettings(),
};
