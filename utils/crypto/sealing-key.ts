/** The recipient's half of a sealing suite. */
export interface SealingKey {
  publicKey: Uint8Array;
  /** Throws unless `sealed` is intact and was sealed to `publicKey`. */
  openMessage(sealed: Uint8Array): Uint8Array;
}
