import {
  addEventListener,
  startSearch,
  stopSearch,
} from '@inthepocket/react-native-service-discovery';

import { nativeServerDiscovery } from '@/services/device/native-server-discovery';

jest.mock('@inthepocket/react-native-service-discovery', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  startSearch: jest.fn(async () => {}),
  stopSearch: jest.fn(async () => {}),
}));

beforeEach(jest.clearAllMocks);

test('reports services as they are found and lost', () => {
  const onChange = jest.fn();
  nativeServerDiscovery.startBrowsing(onChange);
  const listeners = Object.fromEntries(jest.mocked(addEventListener).mock.calls);

  listeners.serviceFound({ name: 'nas', port: 8080 });
  listeners.serviceLost({ name: 'nas' });

  expect(startSearch).toHaveBeenCalledWith('cronstable');
  expect(onChange.mock.calls).toEqual([[[{ name: 'nas', port: 8080 }]], [[]]]);
});

test('stops the search and removes its listeners', () => {
  const stopBrowsing = nativeServerDiscovery.startBrowsing(jest.fn());

  stopBrowsing();

  const subscriptions = jest.mocked(addEventListener).mock.results.map(({ value }) => value);
  expect(subscriptions.map(({ remove }) => remove.mock.calls.length)).toEqual([1, 1]);
  expect(stopSearch).toHaveBeenCalledWith('cronstable');
});
