import { CURRENCIES } from '@/domain/money';

import { continuesWord, isSpacedLetter } from './characters';
import { Trie } from './trie';
import { type Role, splitPhrases, VOCABULARIES } from './vocabulary';
import { CURRENCY_MARKS } from './vocabulary/currency-marks';

export interface Term {
  role: Role | 'currency';
  /** The ISO codes that a currency mark can stand for. */
  currencies: readonly string[];
  /** Matches any word ending. */
  isStem: boolean;
  /** Keeps "try 3 times" and "top 10" from reading as money. */
  requiresUpperCase: boolean;
}

export interface TermMatch {
  term: Term;
  end: number;
}

const SPACE = 0x20;
const LETTER_X = 0x58;

/** Letters that Unicode does not decompose, or that Arabic and Persian keyboards type differently. */
const LETTER_VARIANTS: Readonly<Record<string, string>> = {
  ı: 'i',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

const CASED_CODE_COUNT = 0x700;
const foldedCodes = new Uint16Array(CASED_CODE_COUNT);

/** The lower-case, unaccented form of a UTF-16 code unit. */
function foldCode(code: number): number {
  return code < CASED_CODE_COUNT ? foldedCodes[code] || cacheFoldedCode(code) : code;
}

function cacheFoldedCode(code: number): number {
  const base = String.fromCharCode(code).toLowerCase().normalize('NFD').charAt(0);
  const foldedCode = (LETTER_VARIANTS[base] ?? base).charCodeAt(0);
  foldedCodes[code] = foldedCode;
  return foldedCode;
}

function buildTrie(): Trie<Term> {
  const terms = new Trie<Term>();
  function insertPhrase(
    phrase: string,
    role: Term['role'],
    currencies: string[],
    requiresUpperCase: boolean,
  ): void {
    const codes = Array.from(phrase.replace('*', ''), (character) =>
      foldCode(character.charCodeAt(0)),
    );
    terms.insert(codes, { role, currencies, isStem: phrase.endsWith('*'), requiresUpperCase });
  }

  for (const [role, phraseList] of VOCABULARIES.flatMap((entry) => Object.entries(entry))) {
    for (const phrase of splitPhrases(phraseList)) insertPhrase(phrase, role as Role, [], false);
  }
  for (const [codes, markList] of Object.entries(CURRENCY_MARKS)) {
    for (const mark of splitPhrases(markList)) {
      insertPhrase(mark, 'currency', codes.split(' '), /^[a-z]$/.test(mark));
    }
  }
  for (const { code } of CURRENCIES) insertPhrase(code, 'currency', [code], true);
  return terms;
}

// Built on first use, which keeps it out of the app's start-up.
let trie: Trie<Term> | null = null;

function isUpperCaseAscii(code: number): boolean {
  return code >= 0x41 && code <= 0x5a;
}

function isWordEnd(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  if (index + 1 === text.length || !isSpacedLetter(code)) return true;
  // "A/cXX7001" runs a label into a masked number.
  return (
    !continuesWord(code, text.charCodeAt(index + 1)) ||
    (text.charCodeAt(index + 1) === LETTER_X && text[index + 2] === 'X')
  );
}

/** Finds the longest phrase that starts at `start` and ends at a word boundary. */
export function matchTerm(text: string, start: number): TermMatch | null {
  const terms = (trie ??= buildTrie());
  let node = terms.root;
  let longestTerm: Term | null = null;
  let end = start;
  for (let index = start; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const child = terms.getChild(node, foldCode(code));
    if (child === terms.root) {
      // A run of spaces inside a phrase counts as one.
      if (code === SPACE && index > start && text.charCodeAt(index - 1) === SPACE) continue;
      break;
    }
    node = child;
    const term = terms.getValue(node);
    if (!term || (term.requiresUpperCase && !isUpperCaseAscii(code))) continue;
    if (term.isStem || isWordEnd(text, index)) {
      longestTerm = term;
      end = index + 1;
    }
  }
  if (!longestTerm) return null;
  while (longestTerm.isStem && end < text.length && isSpacedLetter(text.charCodeAt(end))) end += 1;
  return { term: longestTerm, end };
}
