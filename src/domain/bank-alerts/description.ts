import type { Message, TokenType } from './message';
import type { AlertKind, Direction } from './movement';
import { splitPhrases } from './vocabulary';
import { CASH_MACHINE_PHRASES, CHANNELS, PURPOSES } from './vocabulary/purposes';

export interface DescriptionSource {
  message: Message;
  footerIndex: number;
  name: string | null;
  direction: Direction;
  kind: AlertKind;
}

const CASH_MACHINE_PATTERN = new RegExp(
  `(?:^|[^a-z])(?:${splitPhrases(CASH_MACHINE_PHRASES).join('|')})`,
  'i',
);

/** Returns a function that finds the label whose phrase comes first in a text. */
function compileLabelFinder(
  phrasesByLabel: Readonly<Record<string, string>>,
  getSource: (alternatives: string) => string,
): (text: string) => string | null {
  const labelsByPhrase = new Map(
    Object.entries(phrasesByLabel).flatMap(([label, phraseList]) =>
      splitPhrases(phraseList).map((phrase) => [phrase, label]),
    ),
  );
  const pattern = new RegExp(getSource([...labelsByPhrase.keys()].join('|')), 'i');
  return (text) => labelsByPhrase.get(pattern.exec(text)?.[1]?.toLowerCase() ?? '') ?? null;
}

const findPurpose = compileLabelFinder(PURPOSES, (phrases) => `(${phrases})`);
const findChannel = compileLabelFinder(CHANNELS, (phrases) => `(?:^|[^a-z])(${phrases})(?![a-z])`);

const CHANNEL_DESCRIPTIONS = new Set(Object.keys(CHANNELS));

/** True for "UPI transaction", which many unrelated payments share, and false for a name. */
export function isChannelDescription(merchant: string): boolean {
  return CHANNEL_DESCRIPTIONS.has(merchant);
}

/** The other party of a cash transaction is the machine. A location alone would read like a shop. */
function describeCashMachine(location: string | null, direction: Direction): string {
  const action = direction === 'debit' ? 'ATM withdrawal' : 'ATM deposit';
  if (location === null || location.toUpperCase() === 'ATM') return action;
  return /^ATM\b/i.test(location) ? location : `${action}, ${location}`;
}

function isAccountNumber(message: Message, index: number): boolean {
  return message.getType(index) === 'masked' && /\d{3}$/.test(message.getText(index));
}

/** The last digits of the account after `leadType`, if the user's own account is named too. */
function findOtherAccount(message: Message, leadType: TokenType, endIndex: number): string | null {
  const indexes = message.tokens.flatMap((_token, index) =>
    index < endIndex && isAccountNumber(message, index) ? [index] : [],
  );
  const otherIndex = indexes.find((index) => {
    const labelIndex = message.findPreviousIndex(index);
    const isLabelled = message.getType(labelIndex) === 'account';
    return message.getType(labelIndex - Number(isLabelled)) === leadType;
  });
  if (otherIndex === undefined || indexes.length !== 2) return null;
  return /\d{3,4}$/.exec(message.getText(otherIndex))?.[0] ?? null;
}

function describeChannel(
  { message, footerIndex, direction }: DescriptionSource,
  text: string,
): string | null {
  const leadType = direction === 'debit' ? 'to' : 'from';
  const digits = findOtherAccount(message, leadType, footerIndex);
  if (digits === null) return findChannel(text);
  const network = /^[A-Z]{3,}/.exec(findChannel(text) ?? '')?.[0];
  return `${network ? `${network} transfer` : 'Transfer'} ${leadType} XX${digits}`;
}

/**
 * The other party's name. Without one, what the transaction was for, such as "Salary", or else how
 * the money moved, such as "UPI transfer to XX5678".
 */
export function describeTransaction(source: DescriptionSource): string | null {
  const { message, footerIndex, name, direction, kind } = source;
  const isCash = kind === 'withdrawal' || kind === 'ownTransfer';
  if (!isCash && name !== null) return name;
  const text = message.text.slice(0, message.getToken(footerIndex)?.start);
  if (isCash && CASH_MACHINE_PATTERN.test(text)) return describeCashMachine(name, direction);
  if (kind === 'withdrawal' && (name === null || findPurpose(name) === 'Cash withdrawal'))
    return 'Cash withdrawal';
  if (name !== null) return name;
  if (kind === 'cardBill' || kind === 'refund') return findPurpose(text);
  return findPurpose(text) ?? describeChannel(source, text);
}
