import type { Figure } from './figures';
import { cleanMerchantName } from './merchant-name';
import { listNameCandidates, type NameCandidate, type NameSearch } from './name-candidates';
import { scoreContext, scoreName } from './name-score';
import { getSpanText, type NameSpan } from './name-span';

export interface Merchant {
  name: string;
  span: NameSpan;
  /** A word such as "at" or "to" announced it, rather than its position suggesting it. */
  isIntroduced: boolean;
}

interface RankedCandidate {
  candidate: NameCandidate;
  contextScore: number;
}

const MIN_INTRODUCED_SCORE = 8;

/** Sorts by insertion, which for a handful of candidates is much faster than `Array.sort`. */
function rankByContext(search: NameSearch): RankedCandidate[] {
  const ranking: RankedCandidate[] = [];
  for (const candidate of listNameCandidates(search)) {
    const entry = { candidate, contextScore: scoreContext(search, candidate) };
    let index = ranking.length;
    for (; index > 0; index -= 1) {
      const previous = ranking[index - 1];
      if (!previous || previous.contextScore >= entry.contextScore) break;
      ranking[index] = previous;
    }
    ranking[index] = entry;
  }
  return ranking;
}

/**
 * Finds the other party: the payee of a debit, or the payer of a credit. It is the candidate with
 * the highest positive score.
 */
export function findMerchant(
  {
    message,
    sender,
    amount,
    direction,
    footerIndex,
  }: Omit<NameSearch, 'dateIndex' | 'summaryIndex' | 'sums'>,
  figures: readonly Figure[],
): Merchant | null {
  const summary = figures.find(
    ({ index, label }) => index > amount.index && (label === 'balance' || label === 'limit'),
  );
  const summaryIndex = summary?.index ?? footerIndex;
  const sums = figures.filter((figure) => figure === amount || figure.currencies.length > 0);
  const firstDateIndex = message.tokens.findIndex(({ type }) => type === 'date');
  const dateIndex = firstDateIndex < 0 ? footerIndex : firstDateIndex;
  const search = { message, sender, amount, direction, footerIndex, dateIndex, summaryIndex, sums };

  let best: Merchant | null = null;
  let bestScore = 0;
  for (const { candidate, contextScore } of rankByContext(search)) {
    if (contextScore <= bestScore) break;
    const name = cleanMerchantName(getSpanText(message, candidate.span));
    if (name === null) continue;
    const score = contextScore + scoreName(search, candidate, name);
    if (score <= bestScore) continue;
    const isIntroduced = candidate.leadIndex >= 0 && score >= MIN_INTRODUCED_SCORE;
    best = { name, span: candidate.span, isIntroduced };
    bestScore = score;
  }
  return best;
}
