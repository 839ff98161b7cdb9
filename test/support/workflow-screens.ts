import type { Page } from '@playwright/test';

import { getButton, openServer } from './navigation';
import { pairServer } from './pairing';

function getVisibleElements(page: Page, testId: string) {
  return page.getByTestId(testId).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getWorkflowRunRows(page: Page, text = '') {
  return getVisibleElements(page, 'workflow-run-row').filter({ hasText: text });
}

export function getTaskRows(page: Page, text = '') {
  return getVisibleElements(page, 'task-row').filter({ hasText: text });
}

export function getWorkflowRunStatus(page: Page) {
  return getVisibleElements(page, 'workflow-run-status');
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
