export { appendPeriod, getCurrentFilter, isConsented, wasConsentedOnArrival } from './consent';
export { isBankAlert, matchesFilter, type MaskedMessage } from './filter';
export { isPhoneNumber, matchesSender, suggestSenders } from './senders';
