import { createPublicKey, verify } from 'node:crypto';

import { HttpError } from '@/services/demo/api/router';
import type { GateReference } from '@/types/workflow';
import { z } from 'zod';

import type { FakeRequest } from './state';
import type { Decision } from './workflow-runs';

const signedFieldsSchema = z.object({
  gateId: z.string(),
  nonce: z.string().min(1),
  deviceId: z.string(),
  signature: z.base64(),
});

/** Uses Node's Ed25519, so that the app's signer is checked by another implementation. */
function isValidSignature(message: string, signature: string, signingKey: string): boolean {
  const x = Buffer.from(signingKey, 'base64').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(null, Buffer.from(message), key, Buffer.from(signature, 'base64'));
}

function verifySignature(
  { body, credential }: FakeRequest,
  gate: GateReference,
  decision: Decision,
) {
  // A token that was not issued for a pairing code has no key to check against.
  if (!credential.device) return;
  const { gateId, nonce, deviceId, signature } = signedFieldsSchema.parse(body);
  const expectedGateId = [gate.workflowName, gate.runKey, gate.taskKey]
    .map(encodeURIComponent)
    .join('/');
  if (gateId !== expectedGateId) throw new HttpError(400, 'gateId does not match the path');

  const message = JSON.stringify({ gateId, decision, nonce });
  const isAuthentic =
    deviceId === credential.device.deviceId &&
    isValidSignature(message, signature, credential.device.signingKey);
  if (!isAuthentic) throw new HttpError(400, 'signature is invalid');
}

/** Throws `HttpError` for a forged or replayed decision. */
export function verifyDecision(request: FakeRequest, gate: GateReference, decision: Decision) {
  verifySignature(request, gate, decision);
  const { nonce } = signedFieldsSchema.pick({ nonce: true }).partial().parse(request.body);
  if (nonce === undefined) return;
  if (request.daemon.usedNonces.has(nonce)) throw new HttpError(409, 'nonce was already used');
  request.daemon.usedNonces.add(nonce);
}
