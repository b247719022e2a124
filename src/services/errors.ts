import { ApiError, type ApiErrorCode } from '@/api';
import { AccountClosedError } from '@/data/database';
import { StorageError } from '@/data/record-storage';
import type { Device } from '@/device/device';

type FileErrorCode = 'file_unreadable' | 'crop_failed';

export type FailureCode = ApiErrorCode | FileErrorCode | 'storage_full' | 'unknown';

/** The phone could not read or process a file that the user chose. */
export class FileError extends Error {
  override name = 'FileError';

  constructor(
    readonly code: FileErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): FailureCode {
  if (error instanceof ApiError || error instanceof FileError) return error.code;
  return error instanceof StorageError ? 'storage_full' : 'unknown';
}

export function getConflictingTabName(error: unknown): string | null {
  return error instanceof ApiError ? error.tabName : null;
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
