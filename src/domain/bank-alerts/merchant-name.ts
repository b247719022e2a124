const MAX_NAME_LENGTH = 80;

/** Payment networks and codes that banks put before the name in "UPI/DR/1234/NAME". */
const ROUTING_SEGMENT_PATTERN =
  /^(?:upi|imps|neft|rtgs|ach|nach|pos|ecom|mmt|p2[amp]|[cd]r|inb|mob|\W*)$|\d{5}/i;
const NETWORK_PREFIX_PATTERN = /^(?:(?:upi|imps|neft|rtgs|pos)[_-]|vpa |merchant |\d{6,}[ -]+)+/i;
const LETTER_PATTERN = /[A-Za-z\u00c0-\ud7a3].*[A-Za-z\u00c0-\ud7a3]/;

function selectPathSegment(path: string): string {
  const segments = path.split('/');
  if (!ROUTING_SEGMENT_PATTERN.test(segments[0] ?? '') && !/\/\d{5}/.test(path)) return path;
  return segments.find((segment) => !ROUTING_SEGMENT_PATTERN.test(segment.trim())) ?? '';
}

/** Strips routing codes, payment handles and phone numbers. Null when no name remains. */
export function cleanMerchantName(rawName: string): string | null {
  const clippedName = rawName.slice(0, MAX_NAME_LENGTH);
  const name = (clippedName.includes('/') ? selectPathSegment(clippedName) : clippedName)
    .replace(NETWORK_PREFIX_PATTERN, '')
    .replace(/@.*| \(.*| \+?\d{9,}.*/, '')
    .replace(/ {2,}/g, ' ')
    .trim();
  return LETTER_PATTERN.test(name) ? name : null;
}
