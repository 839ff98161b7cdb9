import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import {
  createUnknownDeviceError,
  findDeviceId,
  requireCredential,
  requireDeviceId,
} from './authentication';
import { createRateLimitCheck } from './rate-limit';
import { createReplyLimitCheck } from './reply-limit';
import type { RouteContext } from './route-context';
import { routeUpgrades } from './upgrades';
import { MAX_BACKLOG_COUNT, RELAY_PATHS } from '../../../protocol/constants';
import {
  ackRequestSchema,
  type BacklogReply,
  registrationRequestSchema,
} from '../../../protocol/device-api';
import { deleteAlerts, readBacklog } from '../database/backlog';
import { assignInstance, insertDevice, notifyDevices } from '../database/devices';
import { updateRegistration } from '../registration';
import { getQuota } from '../rules/quota';
import { digestSecret } from '../secrets';
import { HOUR_MS, MINUTE_MS } from '../time';

export function registerDeviceRoutes(server: FastifyInstance, context: RouteContext): void {
  const { pool, settings, metrics, sessions, instanceId, getTime } = context;
  const upgrades = routeUpgrades(server);
  const checkRequestRate = createRateLimitCheck(server, {
    max: settings.deviceRequestsPerMinute,
    timeWindow: MINUTE_MS,
  });
  const checkNewDeviceRate = createRateLimitCheck(server, {
    max: settings.newDevicesPerHour,
    timeWindow: HOUR_MS,
  });
  const checkOpenReplies = createReplyLimitCheck();
  const routeOptions = {
    async onRequest(request: FastifyRequest, reply: FastifyReply) {
      reply.header('cache-control', 'no-store');
      await checkRequestRate(request);
    },
  };

  async function createDevice(request: FastifyRequest): Promise<number> {
    await checkNewDeviceRate(request);
    await insertDevice(pool, digestSecret(requireCredential(request)), getTime());
    return requireDeviceId(context, request);
  }

  server.put(RELAY_PATHS.device, routeOptions, async (request) => {
    const credential = requireCredential(request);
    const registration = registrationRequestSchema.parse(request.body);
    const deviceId = (await findDeviceId(context, request)) ?? (await createDevice(request));
    return updateRegistration(context, { deviceId, credential }, registration);
  });

  server.get(RELAY_PATHS.backlog, routeOptions, async (request, reply): Promise<BacklogReply> => {
    const deviceId = await requireDeviceId(context, request);
    checkOpenReplies(deviceId, reply);
    const now = getTime();
    const query = { deviceId, now, sentIds: [], limit: MAX_BACKLOG_COUNT };
    const backlog = await readBacklog(pool, query);
    if (!backlog) throw createUnknownDeviceError();
    metrics.deliveredAlerts.inc(backlog.alerts.length);
    return { alerts: backlog.alerts, quota: getQuota(backlog.device, now, settings) };
  });

  server.post(RELAY_PATHS.acks, routeOptions, async (request, reply) => {
    const deviceId = await requireDeviceId(context, request);
    const { ids: alertIds } = ackRequestSchema.parse(request.body);
    metrics.acknowledgedAlerts.inc(await deleteAlerts(pool, [{ deviceId, alertIds }]));
    // The alerts may be occupying the window of the device's socket.
    await notifyDevices(pool, [deviceId]);
    return reply.code(204).send();
  });

  server.get(RELAY_PATHS.socket, routeOptions, async (request, reply) => {
    upgrades.requireUpgrade(request);
    const deviceId = await requireDeviceId(context, request);
    await assignInstance(pool, deviceId, instanceId);
    upgrades.completeUpgrade(reply, (webSocket) => sessions.addSession(deviceId, webSocket));
  });
}
