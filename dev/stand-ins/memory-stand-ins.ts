import { createMemoryBackgroundTask } from './memory-background-task';
import { createMemoryCalendar } from './memory-calendar';
import { createMemoryKeepAlive } from './memory-keep-alive';
import { createMemoryNotifications } from './memory-notifications';
import { createMemoryRelay } from './memory-relay';
import { createMemoryServerDiscovery } from './memory-server-discovery';
import { createMemoryWidgets } from './memory-widgets';
import { createSettableEntitlements } from './settable-entitlements';

/** Names the in-memory relay. Nothing connects to this address. */
export const MEMORY_RELAY_URL = 'https://relay.invalid';

/** The stand-ins that work in both a browser and Node. */
export function createMemoryStandIns() {
  return {
    backgroundTask: createMemoryBackgroundTask(),
    calendar: createMemoryCalendar(),
    discovery: createMemoryServerDiscovery(),
    entitlements: createSettableEntitlements(),
    keepAlive: createMemoryKeepAlive(),
    notifications: createMemoryNotifications(),
    relay: createMemoryRelay(),
    widgets: createMemoryWidgets(),
  };
}
