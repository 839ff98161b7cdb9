import '@expo/metro-runtime';

import { appStateLifecycle } from '@/services/device/app-state-lifecycle';
import { expoNetworkMonitor } from '@/services/device/expo-network-monitor';
import { expoRandom } from '@/services/device/expo-random';
import { createRelayChannel } from '@/services/push/relay-channel';
import { createExpoRecordCipher } from '@/services/storage/expo-record-cipher';
import { startApp } from '@/start-app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';

import { browserSettings } from './browser-settings';
import { browserSecureStore } from './stand-ins/browser-secure-store';
import { createIndexedDbKeyValueStore } from './stand-ins/indexed-db-key-value-store';
import { createMemoryStandIns, MEMORY_RELAY_URL } from './stand-ins/memory-stand-ins';
import { NotificationTray } from './stand-ins/notification-tray';
import { createProxyTransport } from './stand-ins/proxy-transport';

const { proxyUrl, relayUrl, recordsDatabaseName } = browserSettings;
const standIns = createMemoryStandIns();

// Browser tests and the developer console control the stand-ins through this global.
Object.assign(globalThis, { nightjar: standIns });

startApp(
  {
    ...standIns,
    keyValueStore: recordsDatabaseName
      ? createIndexedDbKeyValueStore(recordsDatabaseName)
      : AsyncStorage,
    secureStore: browserSecureStore,
    random: expoRandom,
    createRecordCipher: createExpoRecordCipher,
    transport: createProxyTransport(proxyUrl),
    network: expoNetworkMonitor,
    lifecycle: appStateLifecycle,
    createPushChannel: relayUrl ? createRelayChannel : standIns.relay.createPushChannel,
    configuredRelayUrl: relayUrl ?? MEMORY_RELAY_URL,
  },
  createElement(NotificationTray, { notifications: standIns.notifications }),
);
