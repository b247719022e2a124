import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components';
import { SyncBanner } from '@/features/app';
import { syncStrings } from '@/strings/sync';

import { AccountBookCard } from '../components/AccountBookCard';
import { ContactsCard } from '../components/ContactsCard';
import { MessagesCard } from '../components/MessagesCard';
import { StatusLine } from '../components/StatusLine';
import { useSyncScreen } from '../hooks/useSyncScreen';

export function SyncScreen(): ReactElement {
  const { spreadsheetTitle, refresh, status } = useSyncScreen();
  return (
    <Screen
      header={
        <TabHeader
          title={syncStrings.title}
          caption={spreadsheetTitle && syncStrings.formatCaption(spreadsheetTitle)}
        />
      }
      refresh={refresh}
    >
      <SyncBanner />
      <StatusLine {...status} />
      <MessagesCard />
      <ContactsCard />
      <AccountBookCard />
    </Screen>
  );
}
