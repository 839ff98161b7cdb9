/** AES-256-GCM. A sealed value is the base64 of nonce (12 bytes), ciphertext and tag (16 bytes). */
interface RecordCipher {
  /** `plaintext` must be ASCII. */
  sealText(plaintext: string, associatedData: string): Promise<string>;
  /** Rejects if `sealed` was modified or belongs to other `associatedData`. */
  openText(sealed: string, associatedData: string): Promise<string>;
}

export type RecordCipherFactory = (key: Uint8Array) => Promise<RecordCipher>;
