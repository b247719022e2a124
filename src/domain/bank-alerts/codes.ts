import { followsAmountLead } from './amount';
import { COMPLETION_TYPES, type Figure, hasIdentifierLabel, isFormatted } from './figures';
import type { Message, TokenType } from './message';

/** A range of the normalized text. */
export interface Span {
  start: number;
  end: number;
}

const NUMERIC_CODE_PATTERN = /(?:[\d•]{3}[- ][\d•]{3}|[\d•]{4}-[\d•]{4}|[\d•]{4,10})(?![\d•])/y;
const ALPHANUMERIC_CODE_PATTERN = /^(?=.*\d)[A-Z\d]{4,10}$/;

/** A shorter number beside a sum of money is more likely a store's. */
const MIN_UNANNOUNCED_CODE_LENGTH = 6;

export function isCodeTerm(type: TokenType): boolean {
  return type === 'oneTimeCode' || type === 'possibleCode';
}

/** True for "code: X", "code is X" and "X is your". */
function adjoinsCodeTerm(message: Message, index: number): boolean {
  const previousIndex = message.findPreviousIndex(index);
  const isLinked = message.getType(previousIndex) === 'copula';
  return (
    isCodeTerm(message.getType(previousIndex - Number(isLinked))) ||
    (message.getType(index + 1) === 'copula' && isCodeTerm(message.getType(index + 2)))
  );
}

/** A code term announces a code unless it is part of a warning such as "never share your OTP". */
function findAnnouncedCodeType({ tokens }: Message): TokenType | null {
  let announcedType: TokenType | null = null;
  let isInWarning = false;
  for (const { type } of tokens) {
    if (type === 'warning') isInWarning = true;
    else if (type === 'sentenceEnd' || type === 'newline') isInWarning = false;
    else if (type === 'oneTimeCode' && !isInWarning) return type;
    else if (type === 'possibleCode' && !isInWarning) announcedType = type;
  }
  return announcedType;
}

function isMoney(message: Message, figure: Figure): boolean {
  if (isFormatted(figure.digits)) return true;
  const hasLeadingMark = message.getType(figure.index - 1) === 'currency';
  // The "R" of "code R4821" is no currency.
  const isLetter = hasLeadingMark && /^[A-Z]$/.test(message.getText(figure.index - 1));
  if (adjoinsCodeTerm(message, figure.index - Number(isLetter))) return false;
  if (figure.currencies.length > 0 || hasLeadingMark) return true;
  const previousType = message.getType(message.findPreviousIndex(figure.index));
  const isAfterVerb = previousType !== 'outgoing' && followsAmountLead(message, figure);
  return isAfterVerb || previousType === 'balance';
}

function readCodeSpan(message: Message, index: number): Span | null {
  const token = message.tokens[index];
  if (!token) return null;
  const { type, start, end } = token;
  if (type === 'number' || type === 'masked') {
    NUMERIC_CODE_PATTERN.lastIndex = start;
    const isCode = NUMERIC_CODE_PATTERN.test(message.text) && NUMERIC_CODE_PATTERN.lastIndex >= end;
    // A masked card number keeps its last digits; a masked code keeps none.
    const isCardNumber = type === 'masked' && /\d/.test(message.getText(index));
    return isCode && !isCardNumber ? { start, end: NUMERIC_CODE_PATTERN.lastIndex } : null;
  }
  const isAlphanumericCode =
    (type === 'word' || type === 'identifier') &&
    adjoinsCodeTerm(message, index) &&
    ALPHANUMERIC_CODE_PATTERN.test(message.getText(index));
  return isAlphanumericCode ? { start, end } : null;
}

export function mentionsCode({ tokens }: Message): boolean {
  return tokens.some(({ type }) => isCodeTerm(type));
}

function mentionsCompletion({ tokens }: Message): boolean {
  return tokens.some(({ type }) => COMPLETION_TYPES.has(type));
}

/** Finds one-time codes, whether readable or already masked. Sums of money are never included. */
export function findCodeSpans(message: Message, figures: readonly Figure[]): Span[] {
  const announcedType = findAnnouncedCodeType(message);
  // In "PIN purchase of $20 approved at STORE 1234", a number must adjoin the term to be a code.
  const isCompleted = mentionsCompletion(message);
  const isAnnounced = announcedType === 'oneTimeCode' || (announcedType !== null && !isCompleted);
  const moneyIndexes = new Set(
    figures.filter((figure) => isMoney(message, figure)).map((figure) => figure.index),
  );
  const spans: Span[] = [];
  const labelledSpans: Span[] = [];
  let isAfterTerm = false;
  message.tokens.forEach(({ type }, index) => {
    if (isCodeTerm(type)) isAfterTerm = true;
    else if (type === 'contact') isAfterTerm = false;
    const span = moneyIndexes.has(index) ? null : readCodeSpan(message, index);
    // "Never share your code. It is 482913", unlike the rest of an alert's footer.
    const isIntroduced = isAfterTerm && (!isCompleted || message.getType(index - 1) === 'copula');
    if (!span || !(isAnnounced || isIntroduced || adjoinsCodeTerm(message, index))) return;
    (hasIdentifierLabel(message, index) ? labelledSpans : spans).push(span);
  });
  // In "Code for your account: 4821" the only number is the code, despite its label.
  const fallbackSpans = labelledSpans.filter(({ start }) => message.text[start - 2] === ':');
  return spans.length > 0 || !isAnnounced ? spans : fallbackSpans;
}

/**
 * A message that is about a code must not keep one because a label or a verb precedes it. Returns
 * every number that could be one, unless `codeSpans` has one already. Numbers in the footer are a
 * bank's phone numbers, so they do not count as found.
 */
export function findFallbackCodeSpans(
  message: Message,
  figures: readonly Figure[],
  codeSpans: readonly Span[],
): Span[] {
  const footerStart = message.getToken(message.findIndex('contact', 0))?.start ?? Infinity;
  if (codeSpans.some(({ start }) => start < footerStart)) return [];
  const sums = figures.filter(
    ({ currencies, digits }) => currencies.length > 0 || isFormatted(digits),
  );
  const isAnnounced = findAnnouncedCodeType(message) === 'oneTimeCode';
  if (!isAnnounced && mentionsCompletion(message)) return [];
  // A terse alert that warns "never share your OTP" keeps its card and its reference.
  const keepsIdentifiers = !isAnnounced && sums.length > 0;
  const sumIndexes = new Set(sums.map(({ index }) => index));
  return message.tokens.flatMap(({ start, end }, index) => {
    const isIdentifier =
      hasIdentifierLabel(message, index) || end - start < MIN_UNANNOUNCED_CODE_LENGTH;
    const isKept =
      start > footerStart || sumIndexes.has(index) || (keepsIdentifiers && isIdentifier);
    return isKept ? [] : (readCodeSpan(message, index) ?? []);
  });
}

/** True for "You paid $5. Txn Code: 0XK47PD", where the code is the payment's reference. */
function hasTransactionCode({ tokens }: Message): boolean {
  const verbIndex = tokens.findIndex(({ type }) => type !== 'sent' && COMPLETION_TYPES.has(type));
  const codeIndex = tokens.findIndex(({ type }) => isCodeTerm(type));
  const labelType = tokens[codeIndex - 1]?.type;
  return (
    verbIndex >= 0 &&
    verbIndex < codeIndex &&
    (labelType === 'movement' || labelType === 'reference')
  );
}

/** A voucher's PIN can accompany a real purchase, which then states the new balance. */
export function isCodeMessage(
  message: Message,
  figures: readonly Figure[],
  hasBalance: boolean,
): boolean {
  if (!mentionsCode(message)) return false;
  if (findAnnouncedCodeType(message) === 'oneTimeCode') return true;
  return !hasBalance && !hasTransactionCode(message) && findCodeSpans(message, figures).length > 0;
}
