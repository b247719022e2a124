export const commonStrings = {
  appName: 'Sliprow',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  tryAgain: 'Try again',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  clearSearch: 'Clear search',
  chooseDate: 'Choose a date',
  allowInSettings: 'Allow in system settings',
  typeToConfirm: (phrase: string) => `Type ${phrase} to confirm`,
};

/** "1 receipt", "2,000 receipts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
