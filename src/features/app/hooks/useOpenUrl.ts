import { useToast } from '@/components';
import { useApp, useDevice } from '@/hooks';
import { errorStrings } from '@/strings/errors';

/** Returns a function that opens a URL in another app, and says so if the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const device = useDevice();
  const showToast = useToast();
  return (url) => {
    device
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', message: errorStrings.noAppForLink }));
  };
}

export function useOpenPrivacyPolicy(): () => void {
  const { http } = useApp();
  const openUrl = useOpenUrl();
  return () => openUrl(http.getUri({ url: '/privacy' }));
}
