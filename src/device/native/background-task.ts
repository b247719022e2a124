import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../device';
import { reportError } from './crash-reports';

const TASK_NAME = 'sync';
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, async () => {
      try {
        await run();
        return BackgroundTaskResult.Success;
      } catch (error) {
        reportError(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
};
