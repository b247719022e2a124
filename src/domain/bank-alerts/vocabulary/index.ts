import { arabic } from './arabic';
import { czech } from './czech';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { korean } from './korean';
import { otherLanguages } from './other-languages';
import { persian } from './persian';
import { portuguese } from './portuguese';
import type { Vocabulary } from './roles';
import { russian } from './russian';
import { spanish } from './spanish';
import { swahili } from './swahili';
import { thai } from './thai';
import { turkish } from './turkish';

export type { Role, Vocabulary } from './roles';

/** All languages apply to every message, because banks mix them. */
export const VOCABULARIES: readonly Vocabulary[] = [
  english,
  korean,
  arabic,
  persian,
  thai,
  spanish,
  portuguese,
  french,
  german,
  russian,
  swahili,
  turkish,
  czech,
  otherLanguages,
];

export function splitPhrases(phraseList: string): string[] {
  return phraseList.split(',').map((phrase) => phrase.trim());
}

/** A pattern for a word that starts with one of the comma-separated phrases, which it captures. */
export function compileWordStarts(phraseList: string, suffix = ''): RegExp {
  return new RegExp(`(?:^|[^a-z])(${splitPhrases(phraseList).join('|')})${suffix}`, 'i');
}
