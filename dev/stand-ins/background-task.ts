import type { BackgroundTask } from '@/device/device';

import { getPhoneState, updatePhoneState } from '../phone-state';

let definedTask: (() => Promise<void>) | undefined;

/** Runs the task as the system does: only if the app registered it and there is a network. */
export async function runBackgroundTask(): Promise<void> {
  const { isBackgroundTaskRegistered, isAirplaneMode } = getPhoneState();
  if (isBackgroundTaskRegistered && !isAirplaneMode) {
    await definedTask?.();
  }
}

export const backgroundTask: BackgroundTask = {
  define(run) {
    definedTask = run;
  },
  register: async () => updatePhoneState({ isBackgroundTaskRegistered: true }),
};
