import { isUnspacedLetter, startsWithLowerCase } from './characters';
import type { Figure } from './figures';
import { cleanMerchantName } from './merchant-name';
import { getTokenText, getTokenType, type Message, type TokenType } from './tokenize';

/** A name and the token range that it was read from, `endIndex` exclusive. */
export interface MerchantMatch {
  name: string;
  startIndex: number;
  endIndex: number;
}

export interface MerchantQuery {
  amount: Figure;
  figures: readonly Figure[];
  footerIndex: number;
  direction: 'debit' | 'credit';
}

type LeadRanks = Partial<Record<TokenType, number>>;

const MAX_NAME_TOKEN_COUNT = 24;

/** How likely the name after each lead is the other party. */
const LEAD_RANKS: Record<MerchantQuery['direction'], LeadRanks> = {
  debit: { at: 8, to: 7, merchantLabel: 6, from: 4, for: 3, by: 1, of: 1 },
  credit: { from: 8, at: 7, merchantLabel: 6, by: 5, of: 4, for: 3 },
};

/** Tokens that end a name however they are capitalized. */
const BOUNDARY_TYPES = new Set<TokenType | null>([
  null,
  'newline',
  'sentenceEnd',
  'date',
  'url',
  'masked',
  'balance',
  'limit',
  'amount',
  'account',
  'card',
  'reference',
  'debited',
  'credited',
  'refunded',
  'success',
  'failure',
  'warning',
  'toUser',
  'fromUser',
  'copula',
  'oneTimeCode',
]);
const NAME_TYPES = new Set<TokenType | null>(['word', 'identifier']);
const PREPOSITION_TYPES = new Set<TokenType | null>(['at', 'to', 'from', 'by', 'for', 'of']);

/** True when no space separates the tokens at `index - 1` and `index`. */
function isAttached({ tokens }: Message, index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}

function continuesName(message: Message, index: number): boolean {
  const type = getTokenType(message, index);
  const start = message.tokens[index]?.start ?? 0;
  if (type === 'punctuation') return !';|[]"'.includes(message.text.charAt(start));
  if (type === 'word' || type === 'identifier' || type === 'number') {
    return getTokenText(message, index + 1) !== ':';
  }
  // A term that runs into a word is part of it, as in "승인테크상점" or "amazon.in".
  if (isUnspacedLetter(message.text.charCodeAt(start))) {
    return isAttached(message, index + 1) && getTokenType(message, index + 1) === 'word';
  }
  if (BOUNDARY_TYPES.has(type) || getTokenText(message, index + 1) === ':') return false;
  if (isAttached(message, index) && /[.@*/-]/.test(message.text.charAt(start - 1))) {
    return type !== 'contact' && type !== 'filler';
  }
  if (type === 'at' && isAttached(message, index)) return true;
  if (type === 'of')
    return !startsWithLowerCase(message.text, message.tokens[index + 1]?.start ?? 0);
  return /^[A-Z]/.test(message.text.charAt(start));
}

function readName(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
): MerchantMatch | null {
  let lastNameIndex = -1;
  let hasWord = false;
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    if (moneyIndexes.has(index) || !continuesName(message, index)) break;
    const type = getTokenType(message, index);
    hasWord ||= NAME_TYPES.has(type);
    const isTrailer = type === 'punctuation' || type === 'filler' || type === 'contact';
    if (!isTrailer && !PREPOSITION_TYPES.has(type)) lastNameIndex = index;
  }
  if (!hasWord) return null;
  const { text, tokens } = message;
  const name = cleanMerchantName(text.slice(tokens[startIndex]?.start, tokens[lastNameIndex]?.end));
  return name ? { name, startIndex, endIndex: lastNameIndex + 1 } : null;
}

/** Skips the colon after a lead, and a number before the name, as in "to 0712345678 - JANE". */
function findNameStart(message: Message, leadIndex: number): number {
  let index = leadIndex + 1;
  for (; index < leadIndex + 5; index += 1) {
    const type = getTokenType(message, index);
    const isLongNumber = type === 'number' && getTokenText(message, index).length > 5;
    const isLabel = type === 'merchantLabel' && getTokenType(message, index + 1) !== 'word';
    if (type !== 'punctuation' && type !== 'masked' && !isLongNumber && !isLabel) break;
  }
  return index;
}

function findIntroducedName(
  message: Message,
  { direction, footerIndex }: MerchantQuery,
  moneyIndexes: ReadonlySet<number>,
): MerchantMatch | null {
  const ranks = LEAD_RANKS[direction];
  let best: MerchantMatch | null = null;
  let bestRank = 0;
  for (let index = 0; index < footerIndex; index += 1) {
    const type = getTokenType(message, index);
    if (type !== 'merchantLabel' && !PREPOSITION_TYPES.has(type)) continue;
    const leadRank = (type && ranks[type]) ?? 0;
    if (leadRank <= bestRank) continue;
    const startIndex = findNameStart(message, index);
    const match = readName(message, startIndex, moneyIndexes);
    if (!match) continue;
    // "on HDFC Bank Card" names the user's own bank.
    const followingType = getTokenType(message, match.endIndex);
    if (type !== 'at' && (followingType === 'card' || followingType === 'account')) continue;
    const isLowerCase = startsWithLowerCase(match.name, 0);
    const rank = isLowerCase ? leadRank - 3 : leadRank;
    if (rank > bestRank) [best, bestRank] = [match, rank];
    index = match.endIndex - 1;
  }
  return best;
}

/** Card holders appear as "홍*동" or "홍길동님", and issuers as "신한카드" or "우리(1234)". */
function isHolderOrIssuer(message: Message, match: MerchantMatch): boolean {
  const followingType = getTokenType(message, match.endIndex);
  const isAttachedToLabel =
    isAttached(message, match.endIndex) &&
    followingType !== 'debited' &&
    followingType !== 'newline';
  const isKorean = /^[가-힣]/.test(match.name);
  return (
    isKorean &&
    (/^.\*|\d{4}$/.test(match.name) ||
      (isAttachedToLabel && followingType === 'filler') ||
      followingType === 'card')
  );
}

function findBareName(
  message: Message,
  startIndex: number,
  endIndex: number,
  moneyIndexes: ReadonlySet<number>,
): MerchantMatch | null {
  for (let index = startIndex; index < endIndex; index += 1) {
    const token = message.tokens[index];
    if (!token || startsWithLowerCase(message.text, token.start)) continue;
    const isUnspacedTerm = isUnspacedLetter(message.text.charCodeAt(token.start));
    const isCompanyMark = message.text.startsWith('(주)', token.start);
    if (!NAME_TYPES.has(token.type) && !isUnspacedTerm && !isCompanyMark) continue;
    const match = readName(message, index, moneyIndexes);
    if (!match) continue;
    if (!isHolderOrIssuer(message, match)) return match;
    index = match.endIndex;
  }
  return null;
}

/** Without a lead, the name is the first run of unknown words after the date or the amount. */
function findPositionalName(
  message: Message,
  { amount, footerIndex }: MerchantQuery,
  moneyIndexes: ReadonlySet<number>,
): MerchantMatch | null {
  const dateIndex = message.tokens.findIndex(({ type }) => type === 'date');
  const isKorean = amount.currencies.includes('KRW');
  const afterAmount = amount.lastIndex + 1;
  const afterBoth = isKorean ? Math.max(dateIndex, afterAmount) : afterAmount;
  return (
    findBareName(message, afterBoth, footerIndex, moneyIndexes) ??
    findBareName(message, afterAmount, afterBoth, moneyIndexes) ??
    findBareName(message, dateIndex + 1, amount.firstIndex, moneyIndexes) ??
    findBareName(message, 0, Math.min(dateIndex, amount.firstIndex), moneyIndexes)
  );
}

/** Finds the other party: the payee of a debit, or the payer of a credit. */
export function findMerchant(message: Message, query: MerchantQuery): MerchantMatch | null {
  const moneyIndexes = new Set<number>();
  for (const figure of query.figures) {
    if (figure !== query.amount && figure.currencies.length === 0) continue;
    moneyIndexes.add(figure.firstIndex).add(figure.lastIndex);
  }
  return (
    findIntroducedName(message, query, moneyIndexes) ??
    findPositionalName(message, query, moneyIndexes)
  );
}
