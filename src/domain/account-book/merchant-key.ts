import { isChannelDescription } from '@/domain/bank-alerts';

/** Card processors put their own name first: "SQ *JUNIPER", "PAYPAL *KITE". */
const PROCESSOR_PREFIX_PATTERN = /^(?:sq|tst|sp|pp|paypal|sumup|zettle|izettle|pos) ?[*_] ?/;
const WORD_SEPARATOR_PATTERN = /[^a-z\d\u00df-\u1fff\u3040-\ud7a3]+/;
const GENERIC_WORDS = new Set(
  'the and inc llc ltd pvt gmbh sarl corp com www store shop cafe restaurant market'.split(' '),
);
const MIN_SHARED_WORD_LENGTH = 4;

/** Lower-case words without accents. Branch numbers are dropped, and a channel is no name. */
function splitWords(text: string): string[] {
  if (isChannelDescription(text)) return [];
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(PROCESSOR_PREFIX_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => !/^\d*$/.test(word));
}

/** The same for "Juniper Café" and "SQ *JUNIPER CAFE #12". Empty when there is no name. */
export function getMerchantKey(merchant: string): string {
  return splitWords(merchant).join(' ');
}

function sharesWord(words: readonly string[], otherWords: readonly string[]): boolean {
  const otherName = otherWords.join('');
  return words.some(
    (word) =>
      (word.length >= MIN_SHARED_WORD_LENGTH || words.length === 1) &&
      !GENERIC_WORDS.has(word) &&
      otherName.includes(word),
  );
}

/** Banks abbreviate and run words together, so one distinctive word in common is enough. */
export function areMerchantsSimilar(first: string, second: string): boolean {
  const [firstWords, secondWords] = [splitWords(first), splitWords(second)];
  return sharesWord(firstWords, secondWords) || sharesWord(secondWords, firstWords);
}
