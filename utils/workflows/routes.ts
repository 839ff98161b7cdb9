import type { Href } from 'expo-router';

import type { GateReference } from '@/types/workflow';

import { encodeNameParam } from '../routes';

export function getStartWorkflowRoute(serverId: string): Href {
  return `/servers/${serverId}/start-workflow`;
}

export function getTaskLogRoute(serverId: string, task: GateReference): Href {
  const runQuery = `workflow=${encodeNameParam(task.workflowName)}&run=${encodeNameParam(task.runKey)}`;
  return `/servers/${serverId}/task-log?${runQuery}&task=${encodeNameParam(task.taskKey)}`;
}
