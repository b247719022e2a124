import { startsWithLowerCase } from './characters';
import { type NameSearch, namesUserOrIssuer } from './name-search';
import { type NameMatch, readFieldName, readName } from './name-span';
import { getTokenText, getTokenType, type Message, type TokenType } from './tokenize';

export interface RankedName {
  match: NameMatch;
  rank: number;
}

/** How likely the name after each lead is the other party. */
const LEAD_RANKS: Record<NameSearch['direction'], ReadonlyMap<TokenType, number>> = {
  debit: new Map<TokenType, number>([
    ['at', 9],
    ['to', 8],
    ['merchantLabel', 7],
    ['from', 5],
    ['for', 4],
    ['by', 2],
    ['of', 1],
  ]),
  credit: new Map<TokenType, number>([
    ['from', 9],
    ['at', 8],
    ['merchantLabel', 7],
    ['by', 6],
    ['of', 4],
    ['for', 4],
    ['to', 1],
  ]),
};
/** From this rank on, the lead cannot introduce the user's own bank. */
const MIN_EXPLICIT_RANK = 7;
const PROSE_PENALTY = 4;
/** "for POS TRANSACTION" describes the payment, which is better than no name. */
const DESCRIPTION_RANK = 2;
const PROSE_PATTERN = /^(?:\d+ )?[a-zà-я]+(?: |$)/;

/** Skips the colon after a lead, and a number before the name, as in "to 0712345678 - JANE". */
function findNameStart(message: Message, leadIndex: number): number {
  let index = leadIndex + 1;
  for (; index < leadIndex + 6; index += 1) {
    const type = getTokenType(message, index);
    if (type === 'word') break;
    const text = getTokenText(message, index);
    const isSkipped =
      type === 'punctuation' ||
      type === 'masked' ||
      (type === 'number' && text.length > 5) ||
      (type === 'of' && startsWithLowerCase(text, 0)) ||
      (type === 'merchantLabel' && !/^[A-Z]{4}/.test(text));
    if (!isSkipped) break;
  }
  return index;
}

function rankName(search: NameSearch, leadIndex: number, leadRank: number): RankedName | null {
  const { message, moneyIndexes, summaryIndex } = search;
  const leadType = getTokenType(message, leadIndex);
  const isLabelled = leadType === 'merchantLabel' || getTokenText(message, leadIndex + 1) === ':';
  if (leadIndex > summaryIndex && !isLabelled && leadType !== 'at') return null;
  const isExplicit = leadRank >= MIN_EXPLICIT_RANK;
  const startIndex = findNameStart(message, leadIndex);
  const isField = isLabelled && getTokenType(message, leadIndex - 1) === 'newline';
  const match =
    (isField ? readFieldName(message, startIndex, moneyIndexes) : null) ??
    readName(message, startIndex, moneyIndexes, isExplicit);
  if (!match) return null;

  if (!isExplicit && !isLabelled && !match.isAddress && namesUserOrIssuer(message, match))
    return null;
  if (!isExplicit && !match.hasUnknownWord) {
    return leadType === 'for' ? { match, rank: DESCRIPTION_RANK } : null;
  }
  const isProse = !isLabelled && !match.isAddress && PROSE_PATTERN.test(match.name);
  return { match, rank: isProse ? leadRank - PROSE_PENALTY : leadRank };
}

/** The likeliest name that follows a word such as "at", "to" or "Merchant:". */
export function findIntroducedName(search: NameSearch): RankedName | null {
  const leadRanks = LEAD_RANKS[search.direction];
  let best: RankedName | null = null;
  let bestRank = 0;
  for (let index = 0; index < search.footerIndex; index += 1) {
    const token = search.message.tokens[index];
    const leadRank = token?.isTerm ? (leadRanks.get(token.type) ?? 0) : 0;
    const candidate = leadRank > bestRank ? rankName(search, index, leadRank) : null;
    if (!candidate) continue;
    if (candidate.rank > bestRank) {
      best = candidate;
      bestRank = candidate.rank;
    }
    index = candidate.match.endIndex - 1;
  }
  return best;
}
