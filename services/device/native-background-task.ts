import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { BACKGROUND_INTERVAL_MINUTES } from '@/constants/limits';

import type { BackgroundTask } from './background-task';

const TASK_NAME = 'nightjar-background-sync';

export const nativeBackgroundTask: BackgroundTask = {
  registerHandler(handler) {
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
    void registerTaskAsync(TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
  },
};
