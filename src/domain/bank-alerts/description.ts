import type { AlertKind } from './kind';
import type { Message, TokenType } from './message';
import type { Direction } from './movement';
import { compileWordStarts, splitPhrases } from './vocabulary';
import { CASH_MACHINE_PHRASES, CHANNELS, PURPOSES } from './vocabulary/purposes';

export interface DescriptionSource {
  message: Message;
  footerIndex: number;
  name: string | null;
  direction: Direction;
  kind: AlertKind;
}

const CASH_MACHINE_PATTERN = compileWordStarts(CASH_MACHINE_PHRASES);
const WORD_END = '(?![a-z])';

/** Returns a function that finds the label whose phrase comes first in a text. */
function compileLabelFinder(
  phrasesByLabel: Readonly<Record<string, string>>,
  suffix?: string,
): (text: string) => string | null {
  const labelsByPhrase = new Map(
    Object.entries(phrasesByLabel).flatMap(([label, phraseList]) =>
      splitPhrases(phraseList).map((phrase) => [phrase, label]),
    ),
  );
  const pattern = compileWordStarts(Object.values(phrasesByLabel).join(), suffix);
  return (text) => labelsByPhrase.get(pattern.exec(text)?.[1]?.toLowerCase() ?? '') ?? null;
}

const findPurpose = compileLabelFinder(PURPOSES);
const findChannel = compileLabelFinder(CHANNELS, WORD_END);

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

/** The last digits of the account after `leadType`, if the user's own account is named too. */
function findOtherAccount(message: Message, leadType: TokenType, endIndex: number): string | null {
  let accountCount = 0;
  let otherDigits: string | null = null;
  for (let index = 0; index < endIndex; index += 1) {
    const digits = message.getType(index) === 'masked' && /\d{3,4}$/.exec(message.getText(index));
    if (!digits) continue;
    accountCount += 1;
    const labelIndex = message.findPreviousIndex(index);
    const isLabelled = message.getType(labelIndex) === 'account';
    if (message.getType(labelIndex - Number(isLabelled)) === leadType) otherDigits = digits[0];
  }
  return accountCount === 2 ? otherDigits : null;
}

function describeChannel(
  { message, footerIndex, direction }: DescriptionSource,
  text: string,
): string | null {
  const leadType = direction === 'debit' ? 'to' : 'from';
  const digits = findOtherAccount(message, leadType, footerIndex);
  const channel = findChannel(text);
  if (digits === null) return channel;
  // A network's description starts with its abbreviation, as "UPI transaction" does.
  const network = /^[A-Z]{3,}/.exec(channel ?? '')?.[0];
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
