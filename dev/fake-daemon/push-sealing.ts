// Seals with libsodium and hpke-js, so that the app's noble-based code meets other implementations.
import type { Suite } from '@/utils/crypto/suites';
import { Aes256Gcm, CipherSuite, HkdfSha256, type KemInterface } from '@hpke/core';
import { DhkemX25519HkdfSha256 } from '@hpke/dhkem-x25519';
import { XWing } from '@hpke/hybridkem-x-wing';
import sodium from 'libsodium-wrappers';

async function sealWithHpke(kem: KemInterface, info: string, publicKey: Uint8Array, text: string) {
  const suite = new CipherSuite({ kem, kdf: new HkdfSha256(), aead: new Aes256Gcm() });
  const recipientPublicKey = await kem.deserializePublicKey(Uint8Array.from(publicKey).buffer);
  const { enc, ct } = await suite.seal(
    { recipientPublicKey, info: new TextEncoder().encode(info) },
    new TextEncoder().encode(text),
  );
  return Buffer.concat([Buffer.from(enc), Buffer.from(ct)]).toString('base64');
}

/** Returns the base64 ciphertext of an envelope. */
export async function sealText(suite: Suite, publicKey: Uint8Array, text: string): Promise<string> {
  switch (suite) {
    case 'xwing':
      return sealWithHpke(new XWing(), 'cronstable-push-xwing', publicKey, text);
    case 'hpke-x25519':
      return sealWithHpke(
        new DhkemX25519HkdfSha256(),
        'nightjar-push-hpke-x25519',
        publicKey,
        text,
      );
    case 'x25519':
      await sodium.ready;
      return Buffer.from(sodium.crypto_box_seal(Buffer.from(text), publicKey)).toString('base64');
  }
}
