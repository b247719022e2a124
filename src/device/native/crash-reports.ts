import * as Sentry from '@sentry/react-native';

import { rebuildEvent } from './rebuild-event';

/** Does nothing without a `dsn`. */
export function startCrashReports({
  dsn,
  environment,
}: {
  dsn: string | undefined;
  environment: string;
}): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    environment,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: rebuildEvent,
    // The native SDKs send these without calling `beforeSend`, and a native exception's message
    // can quote the text of a view or a stored value.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
