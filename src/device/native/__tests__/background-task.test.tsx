import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '../background-task';
import { reportError } from '../crash-reports';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../crash-reports', () => ({ reportError: jest.fn() }));

function runDefinedTask() {
  return defineTask.mock.lastCall[1]({ data: null, error: null });
}

it('registers the defined task for every 15 minutes', async () => {
  backgroundTask.define(async () => {});
  await backgroundTask.register();
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

it('reports success after the run', async () => {
  backgroundTask.define(async () => {});
  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a run that throws', async () => {
  const error = new Error('No storage');
  backgroundTask.define(() => Promise.reject(error));
  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
  expect(reportError).toHaveBeenCalledWith(error);
});
