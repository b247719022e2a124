import type { TokenType } from './message';
import {
  isRoutingPath,
  MIN_EXPLICIT_SCORE,
  type NameCandidate,
  type NameSearch,
} from './name-candidates';
import { scorePosition } from './name-position';
import { isQuoted, type NameSpan } from './name-span';
import { WEIGHTS } from './name-weights';

const ISSUER_SUFFIX_TYPES = new Set<TokenType>(['card', 'account']);

const ISSUER_PATTERN = /[x*]{2}\d{3}|\bban(?:k|co|que)\b|банк$|^بنك|은행|뱅크/i;
const LOWER_CASE_PATTERN = /^(?:\d+ )?[a-zà-ÿа-я]+(?: |$)/;
/** Persian and Indic letters, which have no capitals to tell a name from prose. */
const UNCASED_PATTERN = /[پچژگکی\u0904-\u0939\u0985-\u09b9]/;
const CODE_PATTERN =
  /^.\*.?$|[가-힣]\d+\*|^\S*\d{4}\S*$|^[A-Z](?:[a-z]|\.[A-Z])?$|^[A-Z]{1,2}\d+$|^(?=\S*\d\S*\d)[\w.-]{6,}$|\d[.,]\d\d\b|\d \d{4} \d/;
const ARABIC_PATTERN = /^[\u0620-\u06d3]/;
const SENDER_NAME_PATTERN = /[a-z]{4}/i;

/** "Lotus" in a message from "VM-LOTUSB". */
function resemblesSender(name: string, sender: string): boolean {
  const senderPrefix = SENDER_NAME_PATTERN.exec(sender)?.[0].toLowerCase();
  return name.slice(0, 5).replace('-', '').slice(0, 4).toLowerCase() === senderPrefix;
}

function namesIssuer(
  { message, sender, amount }: NameSearch,
  name: string,
  { startIndex, endIndex }: NameSpan,
): boolean {
  // In "Purchase KITE card 4410" and "500 KITE Card: 4410" the card starts the next field.
  const isOwnField =
    startIndex === amount.lastIndex + 1 ||
    message.getType(startIndex - 1) === 'outgoing' ||
    (message.getType(startIndex - 1) === 'debited' && startIndex > amount.index) ||
    message.getPunctuation(endIndex + 1) === ':';
  // Arabic puts the issuer after the word for "card".
  const isSuffixed =
    ISSUER_SUFFIX_TYPES.has(message.getType(endIndex)) &&
    !isOwnField &&
    !ARABIC_PATTERN.test(message.getText(endIndex));
  return isSuffixed || ISSUER_PATTERN.test(name) || resemblesSender(name, sender);
}

function scoreLead(
  { message, sentenceEndIndex, summaryIndex }: NameSearch,
  candidate: NameCandidate,
): number {
  const { leadIndex, leadScore, isLabelled } = candidate;
  const leadType = message.getType(leadIndex);
  if (isLabelled) return leadScore;
  if (leadIndex > summaryIndex && leadType !== 'at') return leadScore + WEIGHTS.proseAfterSummary;
  const isLater = leadType !== 'reference' && leadIndex > sentenceEndIndex;
  return isLater ? leadScore + WEIGHTS.inLaterSentence : leadScore;
}

/** Scores where `candidate` stands. `scoreName` can only lower the result. */
export function scoreContext(search: NameSearch, candidate: NameCandidate): number {
  // "NEFT/500112/KITE" holds the name, whatever precedes it.
  if (isRoutingPath(search.message, candidate.span.startIndex))
    return Math.max(candidate.leadScore, WEIGHTS.routingPath);
  return candidate.leadIndex < 0
    ? scorePosition(search, candidate.span)
    : scoreLead(search, candidate);
}

/** Zero for a `name` that looks like a shop's or a person's, and negative otherwise. */
export function scoreName(search: NameSearch, candidate: NameCandidate, name: string): number {
  const { span, leadScore, isLabelled } = candidate;
  // Domains and payment handles are written in lower case, and may contain anything.
  if (search.message.getType(span.startIndex) === 'address') return 0;
  const isMarkedAsName = isLabelled || isQuoted(search.message, span);
  const isProse =
    (!isLabelled && LOWER_CASE_PATTERN.test(name)) ||
    (!isMarkedAsName && UNCASED_PATTERN.test(name));
  let score = isProse ? WEIGHTS.lowerCase : 0;
  if (!span.hasUnknownWord && ISSUER_SUFFIX_TYPES.has(search.message.getType(span.startIndex)))
    score += WEIGHTS.namesUserOrChannel;
  const isExplicit =
    leadScore >= MIN_EXPLICIT_SCORE || search.message.getType(span.endIndex) === 'postposition';
  if (isExplicit) return span.hasUnknownWord ? score : score + WEIGHTS.onlyVocabularyAfterLead;
  if (!span.hasUnknownWord)
    score += name.includes(' ') ? WEIGHTS.onlyVocabulary : WEIGHTS.singleTerm;
  if (CODE_PATTERN.test(name)) score += WEIGHTS.codeShape;
  if (!isMarkedAsName && namesIssuer(search, name, span)) score += WEIGHTS.namesIssuer;
  return score;
}
