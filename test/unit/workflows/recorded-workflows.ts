import { fetchWorkflowRun } from '@/services/daemon/workflow-run';
import { fetchWorkflows } from '@/services/daemon/workflows';
import { groupTasks } from '@/utils/workflows/task-groups';

import { createRecordedClient, readRecording } from '../../support/recordings';

/** `editBody` changes the recorded response before it is parsed. */
export function createEditedClient(recordingName: string, editBody = (_body) => {}) {
  const recording = readRecording(recordingName);
  editBody(recording.response.body);
  return createRecordedClient(recording);
}

export async function loadWorkflow(workflowName: string) {
  const listings = await fetchWorkflows(createRecordedClient('dags'));
  return listings.find(({ workflow }) => workflow.name === workflowName).workflow;
}

export function loadRun(recordingName: string, editBody?) {
  const { dag: workflowName, runKey } = readRecording(recordingName).response.body;
  return fetchWorkflowRun(createEditedClient(recordingName, editBody), { workflowName, runKey });
}

export async function loadTaskGroups(recordingName: string, editBody?) {
  const run = await loadRun(recordingName, editBody);
  return groupTasks((await loadWorkflow(run.summary.workflowName)).tasks, run.tasks);
}
