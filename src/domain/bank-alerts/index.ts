export { isChannelDescription } from './description';
export { maskSensitiveText } from './mask';
export type { AlertKind, Direction } from './movement';
export { type BankAlert, type BankMessage, MAX_ALERT_LENGTH, parseBankAlert } from './parse';
