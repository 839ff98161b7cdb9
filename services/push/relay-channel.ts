import { z } from 'zod';

import { RELAY_PATHS } from '@/protocol/constants';
import {
  backlogReplySchema,
  registrationReplySchema,
  type RegistrationRequest,
} from '@/protocol/device-api';
import { getSuccessBody } from '@/services/daemon/client-responses';
import { type JsonRequest, requestJson } from '@/services/transport/request-json';

import type { AlertBatch, PushChannelFactory } from './push-channel';
import { subscribeToRelay } from './relay-socket';

const healthReplySchema = z.object({ service: z.literal('nightjar-relay') });

export const createRelayChannel: PushChannelFactory = ({ transport, relayUrl, credential }) => {
  const headers = { authorization: `Bearer ${credential}` };

  async function sendRequest(method: JsonRequest['method'], path: string, body?: object) {
    return getSuccessBody(
      await requestJson(transport, { url: relayUrl + path, method, headers, body }),
    );
  }

  async function registerHandles(request: RegistrationRequest) {
    return registrationReplySchema.parse(await sendRequest('PUT', RELAY_PATHS.device, request));
  }

  async function acknowledgeAlerts(ids: string[]): Promise<void> {
    await sendRequest('POST', RELAY_PATHS.acks, { ids });
  }

  async function fetchBacklog(): Promise<AlertBatch> {
    return {
      ...backlogReplySchema.parse(await sendRequest('GET', RELAY_PATHS.backlog)),
      acknowledge: acknowledgeAlerts,
    };
  }

  return {
    register: registerHandles,
    fetchBacklog,
    async unregister() {
      await registerHandles({ handleIds: [], proof: null });
    },
    onAlert(listeners) {
      const target = { url: relayUrl + RELAY_PATHS.socket, headers, pinnedFingerprint: null };
      return subscribeToRelay({ transport, target, listeners });
    },
    quotaStatus: async () => (await fetchBacklog()).quota,
    async checkHealth() {
      const response = await requestJson(transport, { url: `${relayUrl}/healthz`, method: 'GET' });
      healthReplySchema.parse(getSuccessBody(response));
    },
  };
};
