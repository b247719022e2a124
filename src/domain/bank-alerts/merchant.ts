import type { Figure } from './figures';
import { cleanMerchantName } from './merchant-name';
import { listNameCandidates, type NameSearch } from './name-candidates';
import { scoreContext, scoreName } from './name-score';
import { getSpanText, type NameSpan } from './name-span';

export interface Merchant {
  name: string;
  span: NameSpan;
  /** A word such as "at" or "to" announced it, rather than its position suggesting it. */
  isIntroduced: boolean;
}

const MIN_INTRODUCED_SCORE = 8;

/** The candidate with the highest positive score, and the earliest of equals. */
function selectCandidate(search: NameSearch): Merchant | null {
  let best: Merchant | null = null;
  let bestScore = 0;
  for (const candidate of listNameCandidates(search)) {
    const contextScore = scoreContext(search, candidate);
    if (contextScore <= bestScore) continue;
    const name = cleanMerchantName(getSpanText(search.message, candidate.span));
    if (name === null) continue;
    const score = contextScore + scoreName(search, candidate, name);
    if (score <= bestScore) continue;
    const isIntroduced =
      candidate.isLabelled || (candidate.leadIndex >= 0 && score >= MIN_INTRODUCED_SCORE);
    best = { name, span: candidate.span, isIntroduced };
    bestScore = score;
  }
  return best;
}

/** Finds the other party: the payee of a debit, or the payer of a credit. */
export function findMerchant(
  {
    message,
    sender,
    amount,
    direction,
    footerIndex,
  }: Pick<NameSearch, 'message' | 'sender' | 'amount' | 'direction' | 'footerIndex'>,
  figures: readonly Figure[],
): Merchant | null {
  const moneyIndexes = new Set<number>();
  for (const figure of figures) {
    if (figure !== amount && figure.currencies.length === 0) continue;
    moneyIndexes.add(figure.firstIndex).add(figure.lastIndex);
  }
  const summary = figures.find(
    ({ index, label }) => index > amount.index && (label === 'balance' || label === 'limit'),
  );
  const summaryIndex = summary?.index ?? footerIndex;
  return selectCandidate({
    message,
    sender,
    amount,
    direction,
    footerIndex,
    dateIndex: message.findIndex('date', 0),
    sentenceEndIndex: message.findIndex('sentenceEnd', amount.index),
    summaryIndex,
    summaryEndIndex: message.findIndex('sentenceEnd', summaryIndex),
    firstWordIndex: message.findIndex('word', 0),
    moneyIndexes,
  });
}
