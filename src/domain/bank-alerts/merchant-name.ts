import { isUnknownWord } from './name-boundaries';
import { tokenize } from './tokenize';

const MAX_NAME_LENGTH = 80;

/** Payment networks and codes that banks put around the name in "UPI/DR/123456/NAME/HDFC". */
const NETWORK_CODES =
  'upi|imps|neft|rtgs|ach|nach|ecs|pos|ecom|mmt|p2[amp]|[cd]r|credit|debit|inb|inf|inft|mob|bil|vps|vin|ips|nip|cip|trf|tpt|qr|qr pay|fip|ussd|web|ach[cd]r|knet|beftn|ibft';
/** Some acquirers put their country's ISO 3166 code before the name. */
const COUNTRY_CODES = 'blr|rus|kaz|ukr|ltu|nld|irl|gbr';
const ROUTING_SEGMENT_PATTERN = new RegExp(
  `^(?:(?:(?:${NETWORK_CODES}|${COUNTRY_CODES})(?: |$)){1,3}|\\W*|[a-z]{4}0[a-z\\d]{6})$|[\\d•]{5}`,
  'i',
);
const ROUTING_PREFIX_PATTERN = new RegExp(
  `^(?:(?:info)?(?:${NETWORK_CODES})(?: [cd]r?)? ?[_*-] ?|(?:vpa|pos|upi|neft|imps|purchase|${COUNTRY_CODES}) (?!transaction|txn|transfer|payment)|[a-z]\\d{5,12} - |(?:pur|purchase|buy) ?@ ?(?:\\d[a-z\\d]{7}[ -])?|(?:[a-z]{2,6}-?)?\\d{6,30} ?(?:-\\d{1,8})?[ *-] ?)+`,
  'i',
);
/** A payment handle's provider, a remark in brackets, or a phone number. */
const SUFFIX_PATTERN = /\b@.*| \(.*| \+?\d{9}.*/;
const PLAIN_NAME_PATTERN =
  /^[A-Za-z\u00c0-\ud7a3]{2,20}(?:[ .&'][A-Za-z\u00c0-\ud7a3]{1,14}){0,4}$/;
const LETTER_PATTERN = /[A-Za-z\u00c0-\ud7a3].*[A-Za-z\u00c0-\ud7a3]|^[A-Z]\d{1,3}$/;
/** "A/C", "M/s" and "7/ELEVEN", whose slash separates no segments. */
const ABBREVIATION_PATTERN = /^(?:[a-z]\/[a-z] |\d{1,2}\/)/i;
const BANK_CODE_PATTERN = /^[A-Z]{3,4}$/;

/** A system's name such as "mTFR", or letters mixed with digits. */
const CODE_SEGMENT_PATTERN = /^(?:[a-z][A-Z]{3}|(?=(?:\D*\d){4})[A-Z\d]+)$/;

function isRoutingSegment(segment: string): boolean {
  return (
    ROUTING_SEGMENT_PATTERN.test(segment) ||
    CODE_SEGMENT_PATTERN.test(segment) ||
    !tokenize(segment).tokens.some(({ type }) => isUnknownWord(type))
  );
}

/** Prefers a segment after the reference, and any word to a bank's code. */
function selectPathSegment(path: string): string {
  const segments = path.split('/').map((segment) => segment.trim());
  const referenceIndex = segments.findIndex((segment) => /[\d•]{5}/.test(segment));
  const isRouted =
    referenceIndex >= 0 ||
    segments.length > 2 ||
    (!ABBREVIATION_PATTERN.test(path) && isRoutingSegment(segments[0] ?? ''));
  if (!isRouted) return path;
  const candidates = [...segments.slice(referenceIndex + 1), ...segments].filter(
    (segment) => segment.length > 1 && !isRoutingSegment(segment),
  );
  return candidates.find((segment) => !BANK_CODE_PATTERN.test(segment)) ?? candidates[0] ?? '';
}

/** Strips routing codes, payment handles and phone numbers. Null when no name remains. */
export function cleanMerchantName(rawName: string): string | null {
  if (PLAIN_NAME_PATTERN.test(rawName) && !ROUTING_PREFIX_PATTERN.test(rawName)) return rawName;
  const clippedName = rawName.slice(0, MAX_NAME_LENGTH);
  const name = (clippedName.includes('/') ? selectPathSegment(clippedName) : clippedName)
    .replace(ROUTING_PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(/["«»“”„]/g, '')
    .replace(/ {2,}/g, ' ')
    .trim();
  // A handle that is a phone number still identifies the payer.
  return LETTER_PATTERN.test(name) || (name !== '' && rawName.includes('@')) ? name : null;
}
