import { isUnspacedLetter, startsWithLowerCase } from './characters';
import type { Figure } from './figures';
import { isAttached, type NameMatch, PREPOSITION_TYPES, readName } from './name-span';
import { getTokenText, getTokenType, type Message, type TokenType } from './tokenize';

export interface MerchantQuery {
  amount: Figure;
  figures: readonly Figure[];
  footerIndex: number;
  direction: 'debit' | 'credit';
}

interface Search extends MerchantQuery {
  message: Message;
  /** Tokens that belong to a sum of money, and so end a name. */
  moneyIndexes: ReadonlySet<number>;
  /** Prose after the balance is the bank's own. */
  summaryIndex: number;
}

/** How likely the name after each lead is the other party. */
const LEAD_RANKS: Record<MerchantQuery['direction'], Partial<Record<TokenType, number>>> = {
  debit: { at: 9, to: 8, merchantLabel: 7, from: 5, for: 4, by: 2, of: 1 },
  credit: { from: 9, at: 8, merchantLabel: 7, by: 6, of: 4, for: 4, to: 1 },
};
const LOWER_CASE_PENALTY = 4;
/** A name that the bank labels or puts after "at" may consist of vocabulary alone. */
const MIN_EXPLICIT_RANK = 7;
/** Below this rank, a name in the usual position is the better guess. */
const MIN_TRUSTED_RANK = 3;
const ISSUER_PATTERN = /\bban(?:k|co|que)\b|банк|بنك|بانک|은행|뱅크|^.\*.?$|^[가-힣]+\d{4}$/i;

/** Skips the colon after a lead, and a number before the name, as in "to 0712345678 - JANE". */
function findNameStart(message: Message, leadIndex: number): number {
  let index = leadIndex + 1;
  for (; index < leadIndex + 6; index += 1) {
    const type = getTokenType(message, index);
    const isLongNumber = type === 'number' && getTokenText(message, index).length > 5;
    const isArticle = type === 'of' && startsWithLowerCase(getTokenText(message, index), 0);
    const isLabel = type === 'merchantLabel' && !/^[A-Z]{2}/.test(getTokenText(message, index));
    if (type !== 'punctuation' && type !== 'masked' && !isLongNumber && !isArticle && !isLabel)
      break;
  }
  return index;
}

/** "HDFC Bank Card" and "신한카드" name the user's own bank, and "홍길동님" the user. */
function namesUserOrIssuer(message: Message, { endIndex }: NameMatch): boolean {
  const followingType = getTokenType(message, endIndex);
  if (followingType === 'card' || followingType === 'account') {
    return getTokenText(message, endIndex + 1) !== ':';
  }
  return getTokenText(message, endIndex) === '님';
}

function findIntroducedName(search: Search): { match: NameMatch; rank: number } | null {
  const { message, direction, footerIndex, summaryIndex, moneyIndexes } = search;
  let best: { match: NameMatch; rank: number } | null = null;
  for (let index = 0; index < footerIndex; index += 1) {
    const type = getTokenType(message, index);
    if (type !== 'merchantLabel' && !PREPOSITION_TYPES.has(type)) continue;
    const leadRank = (type && LEAD_RANKS[direction][type]) ?? 0;
    const isLabelled = type === 'merchantLabel' || getTokenText(message, index + 1) === ':';
    if (leadRank <= (best?.rank ?? 0) || (index > summaryIndex && !isLabelled && type !== 'at'))
      continue;

    const isExplicit = leadRank >= MIN_EXPLICIT_RANK;
    const match = readName(message, findNameStart(message, index), moneyIndexes, isExplicit);
    if (!match) continue;
    const mayBeIssuer =
      type !== 'at' && type !== 'merchantLabel' && (type !== 'to' || direction === 'credit');
    if (mayBeIssuer && namesUserOrIssuer(message, match)) continue;
    const isProse = !isLabelled && /^[a-zà-я]+(?: |$)/.test(match.name) && !match.isAddress;
    const rank = isProse ? leadRank - LOWER_CASE_PENALTY : leadRank;
    if (rank > (best?.rank ?? 0)) best = { match, rank };
    index = match.endIndex - 1;
  }
  return best;
}

function canStartBareName({ text, tokens }: Message, index: number): boolean {
  const token = tokens[index];
  if (!token) return false;
  if (isUnspacedLetter(text.charCodeAt(token.start)) || text.startsWith('(주)', token.start))
    return true;
  if (token.type === 'address') return true;
  return (
    (token.type === 'word' || token.type === 'identifier') &&
    !startsWithLowerCase(text, token.start)
  );
}

function findBareName(search: Search, startIndex: number, endIndex: number): NameMatch | null {
  const { message, moneyIndexes } = search;
  for (let index = startIndex; index < endIndex; index += 1) {
    if (!canStartBareName(message, index)) continue;
    const match = readName(message, index, moneyIndexes, false);
    if (!match) continue;
    const isBeforeCardNumber =
      isAttached(message, match.endIndex) && getTokenType(message, match.endIndex) === 'masked';
    const isNoise =
      isBeforeCardNumber || ISSUER_PATTERN.test(match.name) || /^\S*\d{4}\S*$/.test(match.name);
    if (!isNoise && !namesUserOrIssuer(message, match)) return match;
    index = match.endIndex - 1;
  }
  return null;
}

/** Without a lead, the name is the first run of unknown words after the date or the amount. */
function findPositionalName(search: Search): NameMatch | null {
  const { message, amount, footerIndex, summaryIndex } = search;
  const dateIndex = message.tokens.findIndex(({ type }) => type === 'date');
  const afterAmount = amount.lastIndex + 1;
  // Korean alerts put the card holder's name before the date, and may put the shop's last.
  const isKorean = amount.currencies.includes('KRW') || /[가-힣]/.test(message.text);
  const afterBoth = isKorean ? Math.max(dateIndex, afterAmount) : afterAmount;
  const endIndex = isKorean ? footerIndex : Math.min(footerIndex, summaryIndex);
  const hasLeadingName =
    isKorean || search.direction === 'credit' || /[\n\u0600-\u06ff]/.test(message.text);
  return (
    findBareName(search, afterBoth, endIndex) ??
    findBareName(search, afterAmount, afterBoth) ??
    (dateIndex >= 0 ? findBareName(search, dateIndex, amount.firstIndex) : null) ??
    (hasLeadingName ? findBareName(search, 0, amount.firstIndex) : null)
  );
}

/** Finds the other party: the payee of a debit, or the payer of a credit. */
export function findMerchant(message: Message, query: MerchantQuery): NameMatch | null {
  const { amount, figures, footerIndex, direction } = query;
  const moneyIndexes = new Set<number>();
  for (const figure of figures) {
    if (figure !== amount && figure.currencies.length === 0) continue;
    moneyIndexes.add(figure.firstIndex).add(figure.lastIndex);
  }
  const summary = figures.find(
    ({ index, label }) => index > amount.index && (label === 'balance' || label === 'limit'),
  );
  const summaryIndex = summary?.index ?? footerIndex;
  const search = { amount, figures, footerIndex, direction, message, moneyIndexes, summaryIndex };
  const introduced = findIntroducedName(search);
  if (introduced && introduced.rank >= MIN_TRUSTED_RANK) return introduced.match;
  return findPositionalName(search) ?? introduced?.match ?? null;
}
