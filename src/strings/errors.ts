import type { FailureCode } from '@/services/errors';

const SIGN_IN_EXPIRED = 'Your sign-in has expired. Sign in again to continue.';
const SERVER_TROUBLE = 'Sliprow is having trouble right now. Try again in a moment.';

export const errorStrings = {
  fallback: 'Something went wrong. Try again.',
  noAppForLink: 'No app on this phone can open that.',
};

/** Codes that the user can do nothing specific about are left out and get the fallback. */
const messagesByCode: Record<string, string | undefined> = {
  unreachable: 'Can’t reach Sliprow. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected_response: SERVER_TROUBLE,
  internal_error: SERVER_TROUBLE,
  service_unavailable: SERVER_TROUBLE,
  rate_limited: 'That was a lot at once. Wait a minute and try again.',
  storage_full: 'Your phone is out of space. Free some up and try again.',

  unauthenticated: SIGN_IN_EXPIRED,
  google_access_expired: SIGN_IN_EXPIRED,
  google_unavailable: 'Google is not responding. Try again in a moment.',
  sign_in_failed: 'Google did not confirm your sign-in. Try again.',
  scope_not_granted:
    'Sliprow needs Google Sheets to write your rows. Sign in again and tick the boxes on Google’s page.',
  account_deletion_pending: 'This account is still being deleted. Try again in a few minutes.',
  account_deleted: 'This account has been deleted.',

  file_unreadable:
    'That file couldn’t be opened. If it is in the cloud, download it and try again.',
  crop_failed: 'Not saved, because the photo couldn’t be cropped. Try again, or remove the photo.',
  file_empty: 'That file is empty.',
  file_too_large: 'That file is too large. The limit is 25 MB, and 5 pages for a PDF.',
  not_an_image: 'That file is not a photo or a PDF, or it is damaged.',
  too_many_pixels: 'That image is too large to read. Use a smaller copy.',
  body_too_large: 'That file is too large to upload.',
  media_not_found: 'The image is no longer stored.',
  storage_limit_reached: 'Your image storage is full. Delete some old captures and try again.',

  google_quota_exceeded: 'Google asked us to slow down. Wait a minute and try again.',
  spreadsheet_not_found: 'That spreadsheet does not exist, or it is in the trash.',
  spreadsheet_access_denied:
    'Your Google account can’t edit that spreadsheet. Ask its owner for edit access.',
  spreadsheet_not_linked: 'No spreadsheet is linked. Choose one in Settings.',
  spreadsheet_link_invalid: 'That is not a Google Sheets link. Try copying it again.',
  spreadsheet_link_published:
    'That is a “Publish to web” link, which can’t be edited. Use Share, then Copy link.',
  spreadsheet_unsupported:
    'That is an Excel file. Open it, choose File, then Save as Google Sheets, and link the copy.',
  spreadsheet_busy: 'Your spreadsheet is busy. Try again in a moment.',
  spreadsheet_changed: 'Another phone has changed your spreadsheet. Try again.',
  spreadsheet_full: 'Your spreadsheet has reached Google’s size limit. Link a new one in Settings.',
  spreadsheet_write_rejected:
    'Google Sheets refused this row. Check the tab’s rules and try again.',
  range_protected: 'Those cells are protected in Google Sheets. Lift the protection and try again.',
  row_not_found: 'The row is no longer in your spreadsheet.',
  google_api_disabled: SERVER_TROUBLE,
} satisfies Partial<Record<FailureCode, string>>;

function getTabConflictMessage(tabName: string | null): string {
  const subject = tabName ? `The “${tabName}” tab` : 'A tab in your spreadsheet';
  return `${subject} doesn’t have the columns Sliprow needs. Rename the tab if it is your own, or restore its header row, and try again.`;
}

/** Says what happened and what to do. `code` is a FailureCode, possibly from a stored record. */
export function getFailureMessage(code: string | null, tabName: string | null = null): string {
  if (code === 'tab_conflict') return getTabConflictMessage(tabName);
  return messagesByCode[code ?? ''] ?? errorStrings.fallback;
}
