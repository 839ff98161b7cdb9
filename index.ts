import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { appStateLifecycle } from '@/services/device/app-state-lifecycle';
import { readConfiguredRelayUrl } from '@/services/device/configured-relay-url';
import { expoNetworkMonitor } from '@/services/device/expo-network-monitor';
import { expoRandom } from '@/services/device/expo-random';
import { nativeBackgroundTask } from '@/services/device/native-background-task';
import { nativeCalendar } from '@/services/device/native-calendar';
import { nativeKeepAlive } from '@/services/device/native-keep-alive';
import { nativeNotifications } from '@/services/device/native-notifications';
import { nativeSecureStore } from '@/services/device/native-secure-store';
import { nativeServerDiscovery } from '@/services/device/native-server-discovery';
import { createRelayChannel } from '@/services/push/relay-channel';
import { createExpoRecordCipher } from '@/services/storage/expo-record-cipher';
import { nativeTransport } from '@/services/transport/native-transport';
import { nativeWidgets } from '@/widgets/native-widgets';

import { startApp } from './start-app';

startApp({
  keyValueStore: AsyncStorage,
  secureStore: nativeSecureStore,
  random: expoRandom,
  createRecordCipher: createExpoRecordCipher,
  transport: nativeTransport,
  network: expoNetworkMonitor,
  discovery: nativeServerDiscovery,
  lifecycle: appStateLifecycle,
  backgroundTask: nativeBackgroundTask,
  keepAlive: nativeKeepAlive,
  notifications: nativeNotifications,
  calendar: nativeCalendar,
  widgets: nativeWidgets,
  createPushChannel: createRelayChannel,
  configuredRelayUrl: readConfiguredRelayUrl(),
  entitlements: null,
});
