import { CURRENCIES } from '@/domain/money';

import { continuesWord, foldCode, isSpacedLetter } from './characters';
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

interface TrieNode {
  children: Map<number, TrieNode>;
  term: Term | null;
}

const SPACE = 0x20;

function createNode(): TrieNode {
  return { children: new Map(), term: null };
}

function insertPhrase(root: TrieNode, phrase: string, term: Term): void {
  let node = root;
  for (let index = 0; index < phrase.length; index += 1) {
    const code = foldCode(phrase.charCodeAt(index));
    const child = node.children.get(code) ?? createNode();
    node.children.set(code, child);
    node = child;
  }
  node.term ??= term;
}

function buildTrie(): TrieNode {
  const root = createNode();
  const base = { currencies: [], isStem: false, requiresUpperCase: false };
  for (const [role, phraseList] of VOCABULARIES.flatMap((entry) => Object.entries(entry))) {
    for (const phrase of splitPhrases(phraseList)) {
      const term = { ...base, role: role as Role, isStem: phrase.endsWith('*') };
      insertPhrase(root, phrase.replace('*', ''), term);
    }
  }
  for (const [codes, markList] of Object.entries(CURRENCY_MARKS)) {
    for (const mark of splitPhrases(markList)) {
      const requiresUpperCase = /^[a-z]$/.test(mark);
      const currencies = codes.split(' ');
      insertPhrase(root, mark, { ...base, role: 'currency', currencies, requiresUpperCase });
    }
  }
  for (const { code } of CURRENCIES) {
    const currencies = [code];
    insertPhrase(root, code, { ...base, role: 'currency', currencies, requiresUpperCase: true });
  }
  return root;
}

// Built on first use, which keeps it out of the app's start-up.
let trie: TrieNode | null = null;

function isUpperCaseAscii(code: number): boolean {
  return code >= 0x41 && code <= 0x5a;
}

/** Finds the longest phrase that starts at `start` and ends at a word boundary. */
export function matchTerm(text: string, start: number): TermMatch | null {
  let node: TrieNode | undefined = (trie ??= buildTrie());
  let longestTerm: Term | null = null;
  let end = start;
  for (let index = start; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (code === SPACE && text.charCodeAt(index - 1) === SPACE) continue;
    node = node.children.get(foldCode(code));
    if (!node) break;
    const { term } = node;
    if (!term || (term.requiresUpperCase && !isUpperCaseAscii(code))) continue;
    if (term.isStem || !isSpacedLetter(code) || !continuesWord(code, text.charCodeAt(index + 1))) {
      longestTerm = term;
      end = index + 1;
    }
  }
  if (!longestTerm) return null;
  while (longestTerm.isStem && isSpacedLetter(text.charCodeAt(end))) end += 1;
  return { term: longestTerm, end };
}
