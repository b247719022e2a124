import type { TokenType } from './message';
import { MIN_EXPLICIT_SCORE, type NameCandidate, type NameSearch } from './name-candidates';
import type { NameSpan } from './name-span';

/** What each feature adds to the score of a candidate's lead. The unit is arbitrary. */
const WEIGHTS = {
  /** "KITE에서", "JANE tarafından". */
  beforePostposition: 16,
  /** "JANE sent you", "JANE credited". */
  subjectOfVerb: 8,
  afterAmount: 5,
  beforeAmount: 2,
  /** It follows the amount, the date or the movement directly, or has its own line. */
  fieldPosition: 2,
  /** The shop follows the date, and the card holder or a remark precedes it. */
  afterDate: 2,
  inBrackets: -3,
  afterSummary: -5,
  proseAfterSummary: -12,
  /** A preposition outside the amount's sentence may belong to an advertisement. */
  inLaterSentence: -3,
  /** A bank's heading or signature. */
  messageEdge: -4,
  /** "Dear JANE", "your Lotus", "via Lotus". */
  namesUserOrChannel: -18,
  /** "Lotus Bank", "Lotus Card", or the sender's name. */
  namesIssuer: -10,
  lowerCase: -8,
  onlyVocabulary: -7,
  onlyVocabularyAfterLead: -3,
  /** A reference, a masked name or an abbreviation. */
  codeShape: -9,
} as const;

const USER_OR_CHANNEL_TYPES = new Set<TokenType>([
  'greeting',
  'possessive',
  'toUser',
  'fromUser',
  'via',
]);
const FIELD_START_TYPES = new Set<TokenType>([
  'date',
  'newline',
  'outgoing',
  'incoming',
  'debited',
  'withdrawn',
]);
const ISSUER_SUFFIX_TYPES = new Set<TokenType>(['card', 'account']);

const ISSUER_PATTERN = /[x*]{2}\d{3}|\bban(?:k|co|que)\b|банк$|^بنك|은행|뱅크/i;
/** A lower-case first word, or Persian or Indic letters: those alerts print names in Latin. */
const PROSE_PATTERN = /^(?:\d+ )?[a-zà-я]+(?: |$)|[پچژگکی]|[\u0904-\u0939\u0985-\u09b9]/;
const CODE_PATTERN =
  /^.\*.?$|[가-힣]\d+\*|^\S*\d{4}\S*$|^[A-Z][a-z]?$|^[A-Z]{2}\d+$|^(?=\S*\d\S*\d)[\w.-]{6,}$/;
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
    message.getPunctuation(endIndex + 1) === ':';
  const isSuffixed = ISSUER_SUFFIX_TYPES.has(message.getType(endIndex)) && !isOwnField;
  return isSuffixed || ISSUER_PATTERN.test(name) || resemblesSender(name, sender);
}

function isAtMessageEdge({ message }: NameSearch, { span }: NameCandidate): boolean {
  if (span.startIndex <= 1) {
    // A name stops before a word with a colon, as in "Lotus Bank:".
    const nextIndex = span.endIndex + Number(message.getType(span.endIndex) === 'word');
    return /^[:!\]]$/.test(message.getText(nextIndex));
  }
  const isLast = span.endIndex >= message.tokens.length - 1;
  return isLast && /^(?:[-.]|bank of)$/i.test(message.getText(span.startIndex - 1));
}

function isSubjectOfVerb({ message }: NameSearch, { span }: NameCandidate): boolean {
  const hasAuxiliary = message.getType(span.endIndex) === 'auxiliary';
  const type = message.getType(span.endIndex + Number(hasAuxiliary));
  return type === 'credited' || type === 'sent' || type === 'toUser';
}

/** Scores a candidate without a lead by what surrounds it. */
function scorePosition(search: NameSearch, candidate: NameCandidate): number {
  const { message, amount, dateIndex, summaryIndex } = search;
  const { startIndex, endIndex } = candidate.span;
  const previousIndex = message.findPreviousIndex(startIndex);
  const previousType = message.getType(previousIndex);
  const followingType = message.getType(endIndex);
  if (followingType === 'postposition') return WEIGHTS.beforePostposition;

  let score: number = startIndex > amount.index ? WEIGHTS.afterAmount : WEIGHTS.beforeAmount;
  if (previousIndex === amount.lastIndex || FIELD_START_TYPES.has(previousType)) {
    score += WEIGHTS.fieldPosition;
  }
  if (startIndex > dateIndex) score += WEIGHTS.afterDate;
  if ('(['.includes(message.getPunctuation(startIndex - 1))) score += WEIGHTS.inBrackets;
  if (startIndex > summaryIndex) score += WEIGHTS.afterSummary;
  if (isSubjectOfVerb(search, candidate)) score += WEIGHTS.subjectOfVerb;
  if (isAtMessageEdge(search, candidate)) score += WEIGHTS.messageEdge;
  if (USER_OR_CHANNEL_TYPES.has(previousType) || followingType === 'honorific') {
    score += WEIGHTS.namesUserOrChannel;
  }
  return score;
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
  return candidate.leadIndex < 0 ? scorePosition(search, candidate) : scoreLead(search, candidate);
}

/** Zero for a `name` that looks like a shop's or a person's, and negative otherwise. */
export function scoreName(search: NameSearch, candidate: NameCandidate, name: string): number {
  const { span, leadScore, isLabelled } = candidate;
  // Domains and payment handles are written in lower case, and may contain anything.
  if (search.message.getType(span.startIndex) === 'address') return 0;
  let score = !isLabelled && PROSE_PATTERN.test(name) ? WEIGHTS.lowerCase : 0;
  if (!span.hasUnknownWord && ISSUER_SUFFIX_TYPES.has(search.message.getType(span.startIndex)))
    score += WEIGHTS.namesUserOrChannel;
  const isExplicit =
    leadScore >= MIN_EXPLICIT_SCORE || search.message.getType(span.endIndex) === 'postposition';
  if (isExplicit) return span.hasUnknownWord ? score : score + WEIGHTS.onlyVocabularyAfterLead;
  if (!span.hasUnknownWord) score += WEIGHTS.onlyVocabulary;
  if (CODE_PATTERN.test(name)) score += WEIGHTS.codeShape;
  if (!isLabelled && namesIssuer(search, name, span)) score += WEIGHTS.namesIssuer;
  return score;
}
