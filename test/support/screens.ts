// Every route, segment and main sheet. The layout tests and the screenshots both read this list.
import type { Page } from '@playwright/test';

import { getAlertRows } from './inbox';
import { getJobRow } from './job-navigation';
import { getServerCard } from './navigation';
import { createRouteNode, createSheetNode, createTabNode } from './screen-tree';
import { getTaskRows, getWorkflowRunRows } from './workflow-screens';

const FLEET_PATH = /^\/$/;
const SETTINGS_PATH = /^\/settings$/;
const SERVER_PATH = /^\/servers\/[^/]+$/;

async function searchJobRow(page: Page, jobName: string) {
  await page.getByRole('textbox', { name: 'Search jobs' }).fill(jobName);
  return getJobRow(page, jobName);
}

const FAILED_JOB = createRouteNode({
  name: 'job',
  control: (page) => searchJobRow(page, 'send-invoices'),
  readyText: 'Last log lines',
  backPath: SERVER_PATH,
  children: [
    createRouteNode({
      name: 'log',
      control: 'Open full log',
      readyText: 'stderr',
      backPath: /\/job$/,
      children: [
        createTabNode({ name: 'log-changes', control: 'Changes', readyText: /success/ }),
        createTabNode({ name: 'run-details', control: 'Details', readyText: 'Why did this run?' }),
      ],
    }),
    createSheetNode({ name: 'pause', control: 'Pause', readyText: '30 days' }),
    createSheetNode({
      name: 'calendar',
      control: /^Add to calendar/,
      readyText: 'Calendar for schedules',
    }),
    createSheetNode({ name: 'missed-run', control: /^Why didn’t/, readyText: /^Scheduled before/ }),
    createSheetNode({ name: 'max-runtime', control: /^Maximum runtime/, readyText: 'Minutes' }),
    createSheetNode({ name: 'tags', control: /^Edit tags/, readyText: 'Your tags' }),
    createSheetNode({ name: 'mute', control: /^Mute this job/, readyText: 'For 1 hour' }),
  ],
});

const RUNNING_JOB = createRouteNode({
  name: 'running-job',
  control: (page) => searchJobRow(page, 'process-uploads'),
  readyText: 'CPU and memory',
  children: [createRouteNode({ name: 'live-log', control: 'Watch live log', readyText: 'stderr' })],
});

const DAILY_JOB = createRouteNode({
  name: 'trends',
  control: (page) => searchJobRow(page, 'backup-database'),
  readyText: /^Server’s totals/,
});

const WORKFLOW_RUN = createRouteNode({
  name: 'workflow',
  control: (page) => getWorkflowRunRows(page, 'Needs approval'),
  readyText: 'Graph',
  backPath: SERVER_PATH,
  children: [
    createRouteNode({
      name: 'task-log',
      control: (page) => getTaskRows(page, 'build'),
      readyText: /^release · /,
      backPath: /\/workflow-run$/,
    }),
    createTabNode({ name: 'task-graph', control: 'Graph', readyText: 'smoke-test' }),
  ],
});

const FAILED_WORKFLOW_RUN = createRouteNode({
  name: 'failed-workflow',
  control: (page) => getWorkflowRunRows(page, 'Failed'),
  readyText: 'Retry failed tasks',
  children: [
    createSheetNode({
      name: 'recovery',
      control: 'Retry failed tasks',
      readyText: 'Start recovery',
    }),
  ],
});

const WORKFLOW_PICKER = createRouteNode({
  name: 'workflow-picker',
  control: 'New run',
  readyText: /Manual only/,
  backPath: SERVER_PATH,
  children: [createSheetNode({ name: 'start-run', control: /^release/, readyText: 'Start run' })],
});

const NODE = createRouteNode({
  name: 'node',
  control: /Paired node/,
  readyText: 'Load history',
  backPath: SERVER_PATH,
});

const SEGMENTS = [
  createTabNode({
    name: 'jobs',
    control: 'Jobs',
    readyText: 'Failed',
    children: [
      createSheetNode({ name: 'job-filters', control: 'Filter jobs', readyText: 'Reset' }),
      FAILED_JOB,
      RUNNING_JOB,
      DAILY_JOB,
    ],
  }),
  createTabNode({
    name: 'workflows',
    control: 'Workflows',
    readyText: 'Needs approval',
    children: [WORKFLOW_RUN, FAILED_WORKFLOW_RUN, WORKFLOW_PICKER],
  }),
  createTabNode({ name: 'nodes', control: 'Nodes', readyText: /^Heartbeat/, children: [NODE] }),
  createTabNode({
    name: 'heatmap',
    control: 'Schedule',
    readyText: 'Next 7 days',
    children: [
      createSheetNode({ name: 'heatmap-cell', control: /^Heatmap by/, readyText: /:00–/ }),
      createSheetNode({ name: 'time-zone', control: /^Time zone/, readyText: 'This phone' }),
      createRouteNode({
        name: 'sandbox',
        control: /^Quietest slot/,
        readyText: 'Next 10 times',
        backPath: FLEET_PATH,
      }),
    ],
  }),
];

const SERVER = createRouteNode({
  name: 'server',
  control: (page) => getServerCard(page, 'Production'),
  readyText: /every \d+ s/,
  backPath: FLEET_PATH,
  children: SEGMENTS,
});

const FLEET = createTabNode({
  name: 'fleet',
  control: 'Fleet',
  readyText: 'Needs attention',
  children: [
    createSheetNode({ name: 'incident', control: /^Options for/, readyText: 'Snooze 1 hour' }),
    createRouteNode({
      name: 'scanner',
      control: 'Pair a server',
      readyText: 'Camera access is off',
      backPath: FLEET_PATH,
    }),
  ],
});

const ALERTS = createTabNode({
  name: 'alerts',
  control: /^Alerts/,
  readyText: 'Unread',
  children: [
    createRouteNode({
      name: 'alert',
      control: (page) => getAlertRows(page, 'Exited with code'),
      readyText: 'Last log lines',
      backPath: /^\/alerts$/,
    }),
  ],
});

const SERVER_ADDRESS = createRouteNode({
  name: 'address',
  control: /^First address/,
  readyText: 'Add a header',
  backPath: /^\/servers\/.+\/settings$/,
});

const SETTINGS = createTabNode({
  name: 'settings',
  control: 'Settings',
  readyText: 'On this phone',
  children: [
    createSheetNode({
      name: 'calendar-target',
      control: /^Calendar/,
      readyText: 'Remove all Nightjar events',
    }),
    ...[
      {
        name: 'server-settings',
        control: /^Production/,
        readyText: 'Refresh every',
        children: [SERVER_ADDRESS],
      },
      { name: 'readiness', control: /^Will I be woken/, readyText: 'Longest delay' },
      { name: 'relay', control: /^Relay/, readyText: 'Relay address' },
      { name: 'quiet-hours', control: /^Quiet hours/, readyText: 'Never quiet' },
      { name: 'widgets', control: /^Widgets/, readyText: 'Servers to show' },
      { name: 'paywall', control: /^Nightjar Pro/, readyText: 'Your plan', backPath: FLEET_PATH },
    ].map((options) => createRouteNode({ backPath: SETTINGS_PATH, ...options })),
  ],
});

/** Each tree opens from Fleet, in the demo or with the sample fleet paired as "Production". */
export const SCREEN_TREES = [FLEET, SERVER, ALERTS, SETTINGS];
