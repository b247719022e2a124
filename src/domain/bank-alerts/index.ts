export { isChannelDescription } from './description';
export type { AlertKind } from './kind';
export { maskSensitiveText } from './mask';
export type { Direction } from './movement';
export { type BankAlert, type BankMessage, MAX_ALERT_LENGTH, parseBankAlert } from './parse';
