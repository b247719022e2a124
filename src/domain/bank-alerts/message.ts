import type { Role } from './vocabulary';

export type TokenType =
  | Role
  | 'currency'
  /** A word outside the vocabulary, which may be part of a name. */
  | 'word'
  | 'number'
  /** A date or a time. */
  | 'date'
  /** A partly hidden account or card number, such as "XX1234". */
  | 'masked'
  /** Digits mixed with letters or separators, such as a reference. */
  | 'identifier'
  /** A domain or a payment handle, such as "kite.com" or "jane@bank". */
  | 'address'
  | 'url'
  | 'newline'
  | 'sentenceEnd'
  | 'punctuation'
  /** The type at an index that is out of range. */
  | 'none';

export interface Token {
  type: TokenType;
  start: number;
  end: number;
  /** It was found in the vocabulary. */
  isTerm: boolean;
  /** For a currency token, the ISO codes that it can stand for. */
  currencies: readonly string[];
}

/** A normalized message and its tokens. Its methods accept an index that is out of range. */
export class Message {
  readonly text: string;
  readonly tokens: readonly Token[];

  constructor(text: string, tokens: readonly Token[]) {
    this.text = text;
    this.tokens = tokens;
  }

  getToken(index: number): Token | undefined {
    // Reading outside an array's bounds is a slow path in JavaScript engines.
    return index >= 0 && index < this.tokens.length ? this.tokens[index] : undefined;
  }

  getType(index: number): TokenType {
    return this.getToken(index)?.type ?? 'none';
  }

  getText(index: number): string {
    const token = this.getToken(index);
    return token ? this.text.slice(token.start, token.end) : '';
  }

  /** The first index from `startIndex` that has `type`, or the token count if none has. */
  findIndex(type: TokenType, startIndex: number): number {
    let index = startIndex;
    while (index < this.tokens.length && this.getType(index) !== type) index += 1;
    return index;
  }

  /** The punctuation mark at `index`, or a space for any other token. */
  getPunctuation(index: number): string {
    const token = this.getToken(index);
    return token?.type === 'punctuation' ? this.text.charAt(token.start) : ' ';
  }

  /** The index of the nearest token before `index` that is not punctuation, looking back three. */
  findPreviousIndex(index: number): number {
    let previous = index - 1;
    while (previous > index - 4 && this.getType(previous) === 'punctuation') previous -= 1;
    return previous;
  }
}
