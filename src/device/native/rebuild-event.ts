import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit';

const ERROR_CLASS_NAME = /^(?:[A-Z][A-Za-z]{0,40})?(?:Error|Exception)$/;
const BUNDLE_FILE_NAME = /^app:\/\/\/(?:index\.android\.bundle|main\.jsbundle)$/;

/** Source maps restore the function names, so only the position in the bundle is kept. */
function rebuildFrames(frames: StackFrame[]): StackFrame[] {
  return (
    frames
      // The stack parser also reads the lines of a multi-line error message as frames.
      .filter((frame) => BUNDLE_FILE_NAME.test(frame.filename ?? ''))
      .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app']))
  );
}

function rebuildException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: rebuildFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Builds the event to send from an allowlist. Error messages are left out, because they can quote
 * a receipt, a message or a contact.
 */
export function rebuildEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'platform',
      'level',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    exception: { values: (event.exception?.values ?? []).map(rebuildException) },
    contexts: {
      os: os && pick(os, ['name', 'version']),
      device: device && pick(device, ['family', 'model', 'arch']),
    },
  };
}
