/** A cryptographically secure random source. Hermes has no `crypto.getRandomValues`. */
export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}
