import { isUnspacedLetter, startsWithLowerCase } from './characters';
import { type NameSearch, namesUserOrIssuer } from './name-search';
import { type NameMatch, readName } from './name-span';
import { findPreviousIndex, getTokenText, getTokenType, type Message } from './tokenize';

/** A bank's name, a masked card holder or card number, a lone reference, or Persian prose. */
const NOISE_PATTERN =
  /^ban(?:co|que)\b|банк$|^بنك|[پچژگکی]|은행|뱅크|^.\*.?$|[가-힣]\d+\*|^\S*\d{4}\S*$/i;
const HANGUL_PATTERN = /[가-힣]/;
/** Line-by-line and Arabic alerts may put the name before the amount; English prose does not. */
const FREE_ORDER_PATTERN = /[\n\u0600-\u06ff]/;

function canStartName(message: Message, index: number): boolean {
  const { text, tokens } = message;
  const token = tokens[index];
  if (!token) return false;
  const { type, start, end } = token;
  if (type === 'address' || isUnspacedLetter(text.charCodeAt(start))) return true;
  if (type === 'word' || type === 'identifier') return !startsWithLowerCase(text, start);
  if (type === 'number')
    return HANGUL_PATTERN.test(text.charAt(end)) && getTokenType(message, index + 1) === 'word';
  // "UPI/DR/…/NAME", or the Korean mark of a company.
  return (type === 'movement' && text[end] === '/') || text.startsWith('(주)', start);
}

/** "… -LOTUS" or "… Bank of Lotus" at the very end. */
function isSignature(message: Message, { startIndex, endIndex }: NameMatch): boolean {
  const isLast = endIndex >= message.tokens.length - 1;
  return isLast && /^(?:-|bank of)$/i.test(getTokenText(message, startIndex - 1));
}

function findFirstName(search: NameSearch, startIndex: number, endIndex: number): NameMatch | null {
  const { message, moneyIndexes } = search;
  for (let index = startIndex; index < endIndex; index += 1) {
    const match = canStartName(message, index) ? readName(message, index, moneyIndexes) : null;
    if (!match) continue;
    const isNoise =
      !match.hasUnknownWord || NOISE_PATTERN.test(match.name) || isSignature(message, match);
    if (!isNoise && !namesUserOrIssuer(message, match)) return match;
    index = match.endIndex - 1;
  }
  return null;
}

/** "Compra CAFE DEL SOL tarjeta 4410 monto $85". */
function findNameAfterMovement({ message, amount, moneyIndexes }: NameSearch): NameMatch | null {
  for (let index = 1; index < amount.firstIndex; index += 1) {
    const previousType = getTokenType(message, findPreviousIndex(message, index));
    const followsMovement = previousType === 'outgoing' || previousType === 'debited';
    if (followsMovement && canStartName(message, index))
      return readName(message, index, moneyIndexes);
  }
  return null;
}

/** Without a lead, the name is the first run of unknown words after the date or the amount. */
export function findPositionalName(search: NameSearch): NameMatch | null {
  const { message, amount, direction, footerIndex, summaryIndex } = search;
  const dateIndex = message.tokens.findIndex(({ type }) => type === 'date');
  const afterAmount = amount.lastIndex + 1;
  // Korean alerts put the card holder's name before the date, and may put the shop's last.
  const isKorean = HANGUL_PATTERN.test(message.text);
  const afterBoth = isKorean ? Math.max(dateIndex, afterAmount) : afterAmount;
  const isLineByLine = FREE_ORDER_PATTERN.test(message.text);
  const endIndex = isKorean ? footerIndex : Math.min(footerIndex, summaryIndex);
  return (
    findFirstName(search, afterBoth, endIndex) ??
    findFirstName(search, afterAmount, afterBoth) ??
    (dateIndex >= 0 ? findFirstName(search, dateIndex, amount.firstIndex) : null) ??
    (isKorean || isLineByLine || direction === 'credit'
      ? findFirstName(search, 0, amount.firstIndex)
      : findNameAfterMovement(search))
  );
}
