import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';

import { findExecutable } from '@/dev/scripts/find-executable';

const OPENSSL_ARGUMENTS = [
  'req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1',
  '-subj /CN=nightjar-test -addext subjectAltName=IP:127.0.0.1 -keyout - -out -',
].flatMap((line) => line.split(' '));

/** Creates a self-signed certificate for 127.0.0.1, as PEM text. */
export function createCertificate() {
  const pem = execFileSync(findExecutable('openssl'), OPENSSL_ARGUMENTS, {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE-----)/);
  const fingerprint = new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase();
  return { key, cert, fingerprint };
}
