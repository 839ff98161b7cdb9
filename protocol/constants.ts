export const RELAY_PATHS = {
  /** POST, from the daemon. This is the path in `push.relay.url`. */
  alerts: '/v1/alerts',
  /** PUT: registers the device and replaces its set of handles. */
  device: '/v1/device',
  /** GET: every deliverable alert that the device has not acknowledged, and its quota. */
  backlog: '/v1/backlog',
  /** POST: acknowledges alerts, which deletes them. */
  acks: '/v1/acks',
  /** WebSocket. */
  socket: '/v1/socket',
  /** GET: the page that a phone's camera opens from the daemon's pairing code. */
  pair: '/pair',
} as const;

/** A device credential is this many random bytes, sent as unpadded base64url in a bearer token. */
export const CREDENTIAL_BYTE_LENGTH = 32;

/** Counted alerts per device and UTC month without Pro, unless the relay's operator changes it. */
export const DEFAULT_MONTHLY_LIMIT = 500;
export const MAX_DEVICES_PER_PURCHASE = 5;
export const MAX_HANDLES_PER_DEVICE = 200;

/** The most alerts in one backlog, and so in one reply or acknowledgement. */
export const MAX_BACKLOG_COUNT = 2000;
export const MAX_CIPHERTEXT_LENGTH = 3800;
export const MAX_ENVELOPE_BYTES = 8192;

/** How often the app sends `ping`. Reverse proxies commonly close a socket after 60 idle seconds. */
export const HEARTBEAT_INTERVAL_MS = 30_000;
