export { appendPeriod, getCurrentFilter, isConsented, wasConsentedOnArrival } from './consent';
export { isBankAlert, matchesFilter, type MaskedMessage } from './filter';
export { matchesSender, suggestSenders } from './senders';
