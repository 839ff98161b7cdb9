import type { Page } from '@playwright/test';

import { filterVisible, getButton, openServer } from './navigation';
import { pairServer } from './pairing';

export function getWorkflowRunRows(page: Page, text = '') {
  return filterVisible(page.getByTestId('workflow-run-row')).filter({ hasText: text });
}

export function getTaskRows(page: Page, text = '') {
  return filterVisible(page.getByTestId('task-row')).filter({ hasText: text });
}

export function getWorkflowRunStatus(page: Page) {
  return filterVisible(page.getByTestId('workflow-run-status'));
}

export async function pairAndOpenWorkflows(page: Page, daemon, pairingOptions = {}) {
  await pairServer(page, daemon, pairingOptions);
  await openServer(page, { segment: 'Workflows' });
}

export async function openStartSheet(page: Page, workflowName: string) {
  await getButton(page, 'New run').click();
  await page.getByTestId('workflow-row').filter({ hasText: workflowName }).click();
}

/** Goes from the Workflows segment to the screen of a new run. */
export async function startWorkflow(page: Page, workflowName: string) {
  await openStartSheet(page, workflowName);
  await getButton(page, 'Start run').click();
  await getWorkflowRunStatus(page).waitFor();
}
