interface BrowserSettings {
  proxyUrl: string;
  relayUrl: string | null;
  /** Keeps the records in this IndexedDB database instead of AsyncStorage. */
  recordsDatabaseName?: string;
}

declare global {
  /** Set by browser tests before the page loads, because their ports are ephemeral. */
  var nightjarSettings: BrowserSettings | undefined;
}

export const browserSettings: BrowserSettings = globalThis.nightjarSettings ?? {
  proxyUrl: process.env.EXPO_PUBLIC_PROXY_URL ?? '',
  relayUrl: process.env.EXPO_PUBLIC_RELAY_URL ?? null,
};
