import { createRecordStore } from './persistence/create-record-store';

interface RelaySettings {
  /** Replaces the relay of the app config. */
  customRelayUrl: string | null;
  /** When each relay that may still hold this phone's handles was last given them, by URL. */
  registrationTimes: Record<string, number>;
}

export const useRelaySettingsStore = createRecordStore<RelaySettings>('relay-settings', {
  customRelayUrl: null,
  registrationTimes: {},
});
