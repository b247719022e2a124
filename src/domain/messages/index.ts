export { appendPeriod, getCurrentFilter, isConsented } from './consent';
export { isBankAlert, type MaskedMessage } from './filter';
export { isPhoneNumber, matchesSender, suggestSenders } from './senders';
