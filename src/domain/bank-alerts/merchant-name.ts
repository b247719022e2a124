const MAX_NAME_LENGTH = 80;
const CASH_MACHINE_NAME = 'ATM withdrawal';

/** Payment networks and codes that banks put around the name in "UPI/DR/123456/NAME/HDFC". */
const NETWORK_CODES =
  'upi|imps|neft|rtgs|ach|nach|pos|ecom|mmt|p2[amp]|[cd]r|credit|debit|inb|mob|bil|vps|vin';
const ROUTING_SEGMENT_PATTERN = new RegExp(`^(?:${NETWORK_CODES}|\\W*)$|\\d{5}`, 'i');
const ROUTING_PREFIX_PATTERN = new RegExp(
  `^(?:(?:${NETWORK_CODES})[_*-] ?|n?ach [cd]r?- ?|(?:vpa|pos|upi|neft|imps|purchase) (?!transaction|txn|transfer|payment)|(?:[a-z]{2,6}-?)?\\d{6,30} ?(?:-\\d{1,8})?[ -] ?)+`,
  'i',
);
/** A payment handle's provider, a remark in brackets, or a phone number. */
const SUFFIX_PATTERN = /@.*| \(.*| \+?\d{9}.*/;
const PLAIN_NAME_PATTERN = /^[A-Za-z]{2,20}(?: [A-Za-z]{1,14}){0,4}$/;
const PURPOSE_PATTERN = /\b(?:salary|payroll|dividend|cashback|cash (?:deposit|withdrawal))\b/i;
const LETTER_PATTERN = /[A-Za-z\u00c0-\ud7a3].*[A-Za-z\u00c0-\ud7a3]/;

/** The name follows the reference if anything does, else it is the first free segment. */
function selectPathSegment(path: string): string {
  const segments = path.split('/').map((segment) => segment.trim());
  const referenceIndex = segments.findIndex((segment) => /\d{5}/.test(segment));
  if (referenceIndex < 0 && !ROUTING_SEGMENT_PATTERN.test(segments[0] ?? '')) return path;
  const candidates = [...segments.slice(referenceIndex + 1), ...segments];
  return candidates.find((segment) => !ROUTING_SEGMENT_PATTERN.test(segment)) ?? '';
}

/** Strips routing codes, payment handles and phone numbers. Null when no name remains. */
export function cleanMerchantName(rawName: string): string | null {
  if (PLAIN_NAME_PATTERN.test(rawName) && !ROUTING_PREFIX_PATTERN.test(rawName)) return rawName;
  const clippedName = rawName.slice(0, MAX_NAME_LENGTH);
  const name = (clippedName.includes('/') ? selectPathSegment(clippedName) : clippedName)
    .replace(ROUTING_PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(/ {2,}/g, ' ')
    .trim();
  // A handle that is a phone number still identifies the payer.
  return LETTER_PATTERN.test(name) || (name !== '' && rawName.includes('@')) ? name : null;
}

/** The other party of a withdrawal is the machine. A place alone would read like a shop. */
export function nameCashMachine(place: string | null): string {
  if (place === null || place.toUpperCase() === 'ATM') return CASH_MACHINE_NAME;
  return /\bATM\b/i.test(place) ? place : `${CASH_MACHINE_NAME}, ${place}`;
}

/** "Salary" or "Cash deposit", for an alert that names no other party. */
export function findPurpose(text: string): string | null {
  return PURPOSE_PATTERN.exec(text)?.[0] ?? null;
}
