import Constants from 'expo-constants';

import { readConfiguredRelayUrl } from '@/services/device/configured-relay-url';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test.each([
  [' https://Relay.example.com/ ', 'https://relay.example.com'],
  ['http://192.168.1.2:8787', 'http://192.168.1.2:8787'],
  ['http://relay.example.com', null],
  ['', null],
  [undefined, null],
])('NIGHTJAR_RELAY_URL=%p gives %p', (value, expectedUrl) => {
  Constants.expoConfig.extra.relayUrl = value;
  expect(readConfiguredRelayUrl()).toBe(expectedUrl);
});
