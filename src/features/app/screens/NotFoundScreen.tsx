import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { appStrings } from '@/strings/app';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  const { title, message, action } = appStrings.notFound;
  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
