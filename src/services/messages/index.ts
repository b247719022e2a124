export { importBankAlerts } from './import-bank-alerts';
export { logPastedMessage } from './log-pasted-message';
export { listRecentSenders } from './read-inbox';
export { setMessageFilter, skipUnreadMessages, stopMessageSync } from './settings';
export { syncMessages } from './sync-messages';
