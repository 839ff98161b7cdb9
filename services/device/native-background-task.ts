import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';

import { BACKGROUND_INTERVAL_MINUTES } from '@/constants/limits';

import type { BackgroundTask } from './background-task';
import { defineHeadlessTask } from './headless-task';

const TASK_NAME = 'nightjar-background-sync';

export const nativeBackgroundTask: BackgroundTask = {
  registerHandler(handler) {
    defineHeadlessTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
    void registerTaskAsync(TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
  },
};
