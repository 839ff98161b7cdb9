import { CLUSTER_ROUTES } from './cluster-routes';
import { JOB_ROUTES } from './job-routes';
import { LOG_ROUTES } from './log-routes';
import { NODE_ROUTES } from './node-routes';
import { type DaemonRequest, defineGetRoute, type Reply } from './router';
import { SCHEDULE_ROUTES } from './schedule-routes';
import { STATE_ROUTES } from './state-routes';
import { WORKFLOW_ROUTES } from './workflow-routes';

const DAEMON_VERSION = '1.2.72';

function getIdentity({ daemon, credential: { label, scopes } }: DaemonRequest): Reply {
  const body = {
    authenticated: true,
    label,
    scopes,
    allScopes: scopes.includes('control') && scopes.includes('approve'),
    pairLinkBase: daemon.pairLinkBase ?? null,
    sealableSuites: daemon.sealableSuites,
  };
  return { body };
}

/** The daemon's GET API, shared by the demo and the fake daemon. */
export const READ_ROUTES = [
  ...JOB_ROUTES,
  ...WORKFLOW_ROUTES,
  ...CLUSTER_ROUTES,
  ...NODE_ROUTES,
  ...LOG_ROUTES,
  ...STATE_ROUTES,
  ...SCHEDULE_ROUTES,
  defineGetRoute('/whoami', getIdentity),
  defineGetRoute('/version', () => ({ text: DAEMON_VERSION })),
];
