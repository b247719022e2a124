import type { AlertKind, Direction } from './movement';
import { splitPhrases } from './vocabulary';
import { CASH_MACHINE_PHRASES, PURPOSES } from './vocabulary/purposes';

export interface DescriptionSource {
  text: string;
  name: string | null;
  direction: Direction;
  kind: AlertKind;
}

const CASH_MACHINE_PATTERN = new RegExp(
  `(?:^|[^a-z])(?:${splitPhrases(CASH_MACHINE_PHRASES).join('|')})`,
  'i',
);
const PURPOSES_BY_PHRASE = new Map(
  Object.entries(PURPOSES).flatMap(([purpose, phraseList]) =>
    splitPhrases(phraseList).map((phrase) => [phrase, purpose]),
  ),
);
const PURPOSE_PATTERN = new RegExp([...PURPOSES_BY_PHRASE.keys()].join('|'), 'i');

/** The other party of a cash transaction is the machine. A location alone would read like a shop. */
function describeCashMachine(location: string | null, direction: Direction): string {
  const action = direction === 'debit' ? 'ATM withdrawal' : 'ATM deposit';
  if (location === null || location.toUpperCase() === 'ATM') return action;
  return /^ATM\b/i.test(location) ? location : `${action}, ${location}`;
}

/** The other party's name, or else what the transaction was for, such as "Salary". */
export function describeTransaction({
  text,
  name,
  direction,
  kind,
}: DescriptionSource): string | null {
  const isCash = kind === 'withdrawal' || kind === 'ownTransfer';
  if (isCash && CASH_MACHINE_PATTERN.test(text)) return describeCashMachine(name, direction);
  if (kind === 'withdrawal' && name === null) return 'Cash withdrawal';
  return (
    name ?? PURPOSES_BY_PHRASE.get(PURPOSE_PATTERN.exec(text)?.[0].toLowerCase() ?? '') ?? null
  );
}
