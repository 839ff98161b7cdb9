import { createHmac, hash } from 'node:crypto';

/** The database holds only digests of credentials, handles and purchase ids. */
export function digestSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/**
 * Only the credential's owner can register a handle that is derived from it, and registering again
 * gives the same handle, so daemons need no update after the relay loses its database.
 */
export function deriveHandle(credential: string, handleId: string): string {
  return createHmac('sha256', credential).update(`handle:${handleId}`).digest('base64url');
}
