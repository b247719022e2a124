import { ApiError, type ApiErrorCode } from '@/api';
import { AccountClosedError } from '@/data/database';
import { StorageError } from '@/data/record-storage';
import type { Device } from '@/device/device';

export type FailureCode = ApiErrorCode | 'storage_full' | 'unknown';

export function getErrorCode(error: unknown): FailureCode {
  if (error instanceof ApiError) return error.code;
  return error instanceof StorageError ? 'storage_full' : 'unknown';
}

/** Reports programming errors. Refusals, network failures and a sign-out are part of normal use. */
export function reportUnexpectedError(device: Device, error: unknown): void {
  if (getErrorCode(error) === 'unknown' && !(error instanceof AccountClosedError)) {
    device.reportError(error);
  }
}

/** Awaits work that has no caller to show a failure to, and that a later pass repeats. */
export async function runUnattended(device: Device, work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    reportUnexpectedError(device, error);
  }
}
