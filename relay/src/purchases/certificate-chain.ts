import { type KeyObject, X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';

import { ProofError } from './proof-error';
import { MINUTE_MS } from '../time';

// Apple's root also certifies keys that developers hold. These extensions mark the store's own.
const TRANSACTION_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

export const CLOCK_TOLERANCE_MS = MINUTE_MS;

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === oid) ?? false;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return (
    Date.parse(validFrom) - CLOCK_TOLERANCE_MS <= time &&
    time <= Date.parse(validTo) + CLOCK_TOLERANCE_MS
  );
}

/**
 * Verifies a JWS `x5c` header against `roots`, ignoring the root that the header carries, and
 * returns the signer's key. Validity is judged at `signedAt`: a purchase outlives its signer.
 */
export function verifyCertificateChain(
  x5c: string[],
  roots: X509Certificate[],
  signedAt: number,
): KeyObject {
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
  if (!leaf || !intermediate) throw new ProofError('x5c lacks a leaf or an intermediate');

  const root = roots.find((candidate) => isIssuedBy(intermediate, candidate));
  if (!root || !isIssuedBy(leaf, intermediate)) {
    throw new ProofError('x5c does not chain to APP_STORE_ROOT_CERTIFICATES');
  }
  if (
    !hasExtension(leaf, TRANSACTION_SIGNER_OID) ||
    !hasExtension(intermediate, STORE_INTERMEDIATE_OID)
  ) {
    throw new ProofError('x5c lacks an App Store marker extension');
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new ProofError('x5c was not valid at signedDate');
  }
  return leaf.publicKey;
}
