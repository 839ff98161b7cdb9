import { noop } from 'es-toolkit';
import { defineTask, type TaskManagerTaskExecutor } from 'expo-task-manager';

let retentionRequest = Promise.resolve(false);
let hasPendingTask = false;

/**
 * On Android, expo-task-manager destroys a JavaScript runtime that it launched, 2 seconds after its
 * last task finishes. A foreground service would then keep its notification but lose its socket.
 * If `isRequired` resolves to true, one task never finishes, which keeps the runtime alive.
 * WorkManager stops that task's worker after 10 minutes and schedules it again.
 */
export function retainHeadlessRuntime(isRequired: Promise<boolean>): void {
  retentionRequest = isRequired;
}

async function waitUntilTaskMayFinish(): Promise<void> {
  const isRequired = await retentionRequest;
  if (!isRequired || hasPendingTask) return;
  hasPendingTask = true;
  await new Promise(noop);
}

/** Defines a task that the OS can run without a screen. Call it at module scope. */
export function defineHeadlessTask<Data>(
  taskName: string,
  executor: TaskManagerTaskExecutor<Data>,
): void {
  defineTask<Data>(taskName, (body) => executor(body).finally(waitUntilTaskMayFinish));
}
