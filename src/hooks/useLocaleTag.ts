import { useDevice } from './app-context';

/** The BCP 47 tag that dates and amounts are formatted in. */
export function useLocaleTag(): string {
  return useDevice().getLocale().languageTag;
}
