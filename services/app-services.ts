import type { AppLifecycle } from './device/app-lifecycle';
import type { BackgroundTask } from './device/background-task';
import type { CalendarService } from './device/calendar';
import type { KeepAliveService } from './device/keep-alive';
import type { NetworkMonitor } from './device/network-monitor';
import type { NotificationService } from './device/notifications';
import type { ServerDiscovery } from './device/server-discovery';
import type { WidgetService } from './device/widgets';
import type { Entitlements } from './entitlements';
import type { PushChannelFactory } from './push/push-channel';
import type { StorageServices } from './storage/record-storage';
import type { Transport } from './transport/transport';

/** Everything outside the JavaScript runtime. The entry file chooses the implementations. */
export interface AppServices extends StorageServices {
  transport: Transport;
  network: NetworkMonitor;
  discovery: ServerDiscovery;
  lifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  keepAlive: KeepAliveService;
  notifications: NotificationService;
  calendar: CalendarService;
  widgets: WidgetService;
  createPushChannel: PushChannelFactory;
  /** The relay named in the app config, or null if the build has none. */
  configuredRelayUrl: string | null;
  /** Null in a build without store purchases. */
  entitlements: Entitlements | null;
}
