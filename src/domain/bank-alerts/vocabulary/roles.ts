/** What a phrase tells the parser about the message or about the number next to it. */
export type Role =
  /** Completed movements: "debited", "credited", "refunded". */
  | 'debited'
  | 'credited'
  | 'refunded'
  /** Like `debited`, and cash if a card was used. */
  | 'withdrawn'
  /** Completed, and outgoing unless the recipient is the user: "transferred". */
  | 'sent'
  /** Nouns that need more evidence than a verb does: "purchase", "deposit", "refund". */
  | 'outgoing'
  | 'incoming'
  | 'refund'
  /** Nouns without a direction: "transaction", "transfer". */
  | 'movement'
  /** Like `outgoing`, but cancelling it returns no money: "standing order", "subscription". */
  | 'recurring'
  /** A refund after a purchase, and a failure otherwise: "cancelled". */
  | 'cancelled'
  | 'success'
  /** Movements that are neither spending nor income. */
  | 'cash'
  | 'cardBill'
  | 'ownTransfer'
  /** A debt other than a card's: "loan". */
  | 'loan'
  /** Labels of the number that follows. */
  | 'amount'
  | 'balance'
  | 'limit'
  | 'fee'
  /** The amount with its fees. */
  | 'total'
  /** Scales the number before it, which banks never do for a booked sum: "lakh", "million". */
  | 'multiplier'
  | 'account'
  | 'card'
  | 'reference'
  /** Signs that no money moved. */
  | 'oneTimeCode'
  | 'possibleCode'
  | 'failure'
  | 'future'
  | 'promotion'
  /** Rules a message out wherever it stands: chat, and notices in languages without tense. */
  | 'exclusion'
  /** Starts of a footer: "if this was not you", "never share", "call". */
  | 'warning'
  | 'contact'
  /** Words that introduce the other party. */
  | 'merchantLabel'
  | 'at'
  | 'to'
  /** "a" and "an", which are also English articles. */
  | 'ambiguousTo'
  | 'from'
  | 'by'
  | 'for'
  | 'of'
  | 'toUser'
  | 'fromUser'
  /** Words that follow the other party's name, in Korean and Turkish. */
  | 'postposition'
  /** Words next to the name of the user, of their bank or of a channel: "Dear", "your", "via". */
  | 'greeting'
  | 'honorific'
  | 'possessive'
  | 'via'
  /** "has been" and "was", which put the next verb beyond doubt. */
  | 'auxiliary'
  /** "is", which links a label to its value. */
  | 'copula'
  /** Words such as "online", which can be part of a name but do not make one. */
  | 'qualifier'
  /** Words that are never part of a name, and phrases that shadow a shorter phrase. */
  | 'filler';

/**
 * Comma-separated phrases per role. Matching ignores case and accents, and the longest phrase
 * wins. A trailing `*` matches any word ending.
 */
export type Vocabulary = Partial<Record<Role, string>>;
