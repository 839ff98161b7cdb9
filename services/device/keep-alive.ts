import type { BackgroundLimits, PhonePlatform } from '@/types/push';

/** Keeps JavaScript running in the background, on a platform that allows it. */
export interface KeepAliveService {
  platform: PhonePlatform;
  /** Call it once, at module scope. */
  registerTask(): void;
  /** Resolves to false if the OS does not allow it now, which on iOS is always. */
  start(): Promise<boolean>;
  stop(): Promise<void>;
  getBackgroundLimits(): Promise<BackgroundLimits>;
  openBatterySettings(): Promise<void>;
  openAppSettings(): Promise<void>;
}
