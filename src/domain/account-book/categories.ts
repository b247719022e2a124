import { countBy, maxBy } from 'es-toolkit';

import {
  type Category,
  DEFAULT_CATEGORY,
  ITEM_KEYWORDS,
  MERCHANT_KEYWORDS,
} from './category-keywords';
import { getMerchantKey } from './merchant-key';

export interface Purchase {
  merchant: string;
  items: readonly { name: string }[];
}

type CategoryPatterns = readonly (readonly [Category, RegExp])[];

function toPatternSource(keyword: string): string {
  // Korean and Thai names run their words together.
  if (/^[\u0e00-\u0e7f가-힣]/.test(keyword)) return keyword;
  const phrase = keyword.replace(/\+/g, ' ');
  return phrase.endsWith('*') ? ` ${phrase.slice(0, -1)}` : ` ${phrase} `;
}

function compilePatterns(keywords: Partial<Record<Category, string>>): CategoryPatterns {
  return Object.entries(keywords).map(([category, keywordList]) => [
    category as Category,
    new RegExp(keywordList.split(/\s+/).map(toPatternSource).join('|')),
  ]);
}

const MERCHANT_PATTERNS = compilePatterns(MERCHANT_KEYWORDS);
const ITEM_PATTERNS = compilePatterns(ITEM_KEYWORDS);

function matchCategory(patterns: CategoryPatterns, text: string): Category | undefined {
  const paddedText = ` ${getMerchantKey(text)} `;
  return patterns.find(([, pattern]) => pattern.test(paddedText))?.[0];
}

/** By the merchant's name, or else by what most of the recognized items are. */
export function suggestCategory({ merchant, items }: Purchase): Category {
  const merchantCategory = matchCategory(MERCHANT_PATTERNS, merchant);
  if (merchantCategory) return merchantCategory;
  const itemCategories = items.flatMap(({ name }) => matchCategory(ITEM_PATTERNS, name) ?? []);
  const counts = countBy(itemCategories, (category) => category);
  return maxBy(itemCategories, (category) => counts[category]) ?? DEFAULT_CATEGORY;
}
