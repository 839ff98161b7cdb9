export type TransportKind = 'lan' | 'mesh' | 'https';

export interface ServerAddress {
  /** Normalized URL without a trailing slash. It may include a sub-path. */
  baseUrl: string;
  transport: TransportKind;
  /** Pinned SHA-256 of the leaf certificate, in lowercase hex. Null selects system trust. */
  certFingerprint: string | null;
  /** Secure store key of the extra request headers for this address. */
  headersRef: string | null;
}

export interface Server extends ServerAddress {
  id: string;
  name: string;
  secondaryAddress: ServerAddress | null;
  /** Secure store key of the access token. */
  tokenRef: string;
  pushEnabled: boolean;
  pollSeconds: number;
  isDemo: boolean;
}

/** What the daemon reports about the access token and its push configuration. */
export interface DaemonAccess {
  canControl: boolean;
  canApprove: boolean;
  sealableSuites: string[];
  pairLinkBase: string | null;
}
