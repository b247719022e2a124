/** What each feature adds to the score of a candidate's lead. The unit is arbitrary. */
export const WEIGHTS = {
  /** "KITE에서", "JANE tarafından". */
  beforePostposition: 18,
  /** "JANE sent you", "JANE credited". */
  subjectOfVerb: 8,
  afterAmount: 5,
  beforeAmount: 2,
  /** The capital of "Gold loan of $5" only starts the sentence. */
  singleWordInClause: -2,
  /** It follows the amount, the date or the movement directly, or has its own line. */
  fieldPosition: 2,
  /** The shop follows the date or stands between amount and date; the card holder precedes both. */
  besideDate: 2,
  /** "UPI/DR/500112/KITE". */
  routingPath: 13,
  inQuotes: 4,
  /** "Your Kite bill". */
  beforePurchase: 6,
  /** "0712345678 (JANE)". */
  afterPartyNumber: 3,
  inBrackets: -3,
  afterSummary: -5,
  proseAfterSummary: -13,
  /** A preposition outside the amount's sentence may belong to an advertisement. */
  inLaterSentence: -3,
  /** The first word of a later sentence has a capital without being a name. */
  startsProse: -10,
  /** A bank's heading or signature. */
  messageEdge: -4,
  /** One word there, as in "-LOTUS", is hardly ever anything else. */
  singleWordAtEdge: -10,
  /** "Dear JANE", "your Lotus", "via Lotus". */
  namesUserOrChannel: -18,
  /** "Lotus Bank", "Lotus Card", or the sender's name. */
  namesIssuer: -10,
  lowerCase: -9,
  /** "POS TRANSACTION" still describes the payment, and a lone "Transfer" does not. */
  onlyVocabulary: -7,
  singleTerm: -12,
  onlyVocabularyAfterLead: -3,
  /** A reference, a masked name, an abbreviation or a row of figures. */
  codeShape: -10,
} as const;
