import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen. A screen that a link opened goes to the first tab. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
