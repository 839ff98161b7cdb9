import { READ_ROUTES } from '@/services/demo/api/read-routes';
import type { WorkflowDefinition } from '@/services/demo/model/workflow';

import { ALL_SCOPES, createAccessControls, PAIRING_ROUTE } from './access';
import { createClock } from './clock';
import { createClusterControls } from './cluster-controls';
import { addDefaultJobs, DEFAULT_WORKFLOW } from './default-scenario';
import { createEventHub } from './events';
import { createJobControls, type JobInput } from './job-controls';
import { JOB_WRITE_ROUTES } from './job-routes';
import { startServer } from './server';
import type { FakeState } from './state';
import { createTraffic } from './traffic';
import { createWorkflowControls } from './workflow-controls';
import { WORKFLOW_WRITE_ROUTES } from './workflow-routes';
import { TEST_TOKENS } from '../cronstable/test-tokens';

const EVENT_CHECK_INTERVAL_MS = 250;
const ROUTES = [...READ_ROUTES, ...JOB_WRITE_ROUTES, ...WORKFLOW_WRITE_ROUTES, PAIRING_ROUTE];

export interface FakeDaemonOptions extends Partial<
  Pick<FakeState, 'name' | 'nodeName' | 'hasExtras' | 'hasStateStore'>
> {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** The daemon's clock minus the system clock. */
  clockOffsetMs?: number;
  /** Replaces the default jobs. */
  jobs?: JobInput[];
  /** Replaces the default workflow. */
  workflows?: WorkflowDefinition[];
}

export type FakeDaemon = Awaited<ReturnType<typeof startFakeDaemon>>;

function createState(options: FakeDaemonOptions, clock: ReturnType<typeof createClock>): FakeState {
  return {
    name: options.name ?? 'Test scheduler',
    nodeName: options.nodeName ?? 'node-a',
    hasExtras: options.hasExtras ?? true,
    hasStateStore: options.hasStateStore ?? true,
    jobs: new Map(),
    workflows: new Map(),
    cluster: null,
    credentialsByToken: new Map([
      [TEST_TOKENS.full, { label: 'phone', scopes: ALL_SCOPES }],
      [TEST_TOKENS.viewOnly, { label: 'viewer', scopes: ['view'] }],
    ]),
    pairingCodes: new Map(),
    usedNonces: new Set(),
    events: createEventHub(clock.getTime),
    getTime: clock.getTime,
    advanceTime: clock.advanceTime,
  };
}

/** Starts a healthy daemon on loopback, in which nothing happens until a control or request acts. */
export async function startFakeDaemon(options: FakeDaemonOptions = {}) {
  const clock = createClock(options.clockOffsetMs ?? 0);
  const state = createState(options, clock);
  const traffic = createTraffic(ROUTES);
  const controls = {
    ...createAccessControls(state),
    ...createJobControls(state),
    ...createWorkflowControls(state),
    ...createClusterControls(state),
    ...traffic.controls,
  };
  if (options.jobs) options.jobs.forEach(controls.addJob);
  else addDefaultJobs(controls, clock.getTime());
  (options.workflows ?? [DEFAULT_WORKFLOW]).forEach(controls.addWorkflow);

  const server = await startServer(state, traffic, options.port ?? 0);
  const eventTimer = setInterval(state.events.emitDueEvents, EVENT_CHECK_INTERVAL_MS);
  const code = controls.createPairingCode();

  return {
    ...controls,
    ...server,
    state,
    token: TEST_TOKENS.full,
    viewToken: TEST_TOKENS.viewOnly,
    code,
    /** The payload of a pairing QR code. */
    pairingText: JSON.stringify({ v: 1, url: server.url, code }),
    getTime: clock.getTime,
    setClockOffset: clock.setClockOffset,
    onEvent: state.events.onEvent,

    async close(): Promise<void> {
      clearInterval(eventTimer);
      await server.stop();
    },
  };
}
