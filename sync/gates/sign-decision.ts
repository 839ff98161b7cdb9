import { base64 } from '@scure/base';

import type { AppServices } from '@/services/app-services';
import type { SignedDecision } from '@/services/daemon/workflow-actions';
import type { GateDecision, GateReference } from '@/types/workflow';
import { getGateId } from '@/utils/workflows/gates';

import { getDeviceIdentity, signWithDeviceKey } from '../device-identity';

const DEVICE_ID_PREFIX_LENGTH = 8;

export async function signDecision(
  services: AppServices,
  gate: GateReference,
  decision: GateDecision,
): Promise<SignedDecision> {
  const { deviceId } = await getDeviceIdentity(services);
  // The daemon verifies the JSON text, so the order of the keys is part of the protocol.
  const payload = { gateId: getGateId(gate), decision, nonce: services.random.createUuid() };
  const message = new TextEncoder().encode(JSON.stringify(payload));
  return {
    ...payload,
    by: `Nightjar ${deviceId.slice(0, DEVICE_ID_PREFIX_LENGTH)}`,
    deviceId,
    signature: base64.encode(await signWithDeviceKey(services, message)),
  };
}
