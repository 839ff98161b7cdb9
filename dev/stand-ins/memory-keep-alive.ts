import type { KeepAliveService } from '@/services/device/keep-alive';
import type { BackgroundLimits } from '@/types/push';

/** Tests assign `platform` and `limits`. Opening the battery settings lifts the optimization. */
interface MemoryKeepAlive extends KeepAliveService {
  isRunning: boolean;
  limits: BackgroundLimits;
  appSettingsOpenCount: number;
}

export function createMemoryKeepAlive(): MemoryKeepAlive {
  const keepAlive: MemoryKeepAlive = {
    platform: 'android',
    isRunning: false,
    limits: { isPowerSaving: false, isBatteryOptimized: false },
    appSettingsOpenCount: 0,
    registerTask() {},
    async start() {
      keepAlive.isRunning = keepAlive.platform === 'android';
      return keepAlive.isRunning;
    },
    async stop() {
      keepAlive.isRunning = false;
    },
    getBackgroundLimits: async () => ({ ...keepAlive.limits }),
    async openBatterySettings() {
      keepAlive.limits.isBatteryOptimized = false;
    },
    async openAppSettings() {
      keepAlive.appSettingsOpenCount++;
    },
  };
  return keepAlive;
}
