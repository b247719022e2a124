import { useRef, useState } from 'react';

import { useToast } from '@/components';
import { playHaptic } from '@/design-system';
import { useDevice } from '@/hooks';
import {
  getConflictingTabName,
  getErrorCode,
  reportUnexpectedError,
  type FailureCode,
} from '@/services/errors';
import { getFailureMessage } from '@/strings/errors';

export interface AsyncAction<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Runs `action` for a button. A call during a run is ignored, so a double tap acts once. A failure
 * goes to `onFailure`, or to an error toast without one.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onFailure?: (code: FailureCode, tabName: string | null) => void,
): AsyncAction<Args> {
  const device = useDevice();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // Both taps of a double tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    const tabName = getConflictingTabName(error);
    reportUnexpectedError(device, error);
    playHaptic('error');
    if (onFailure) onFailure(code, tabName);
    else showToast({ tone: 'error', message: getFailureMessage(code, tabName) });
  }

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
