import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, FeedSkeleton, Header, IconButton, Screen } from '@/components';
import { useGoBack } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import { MonthPicker } from '../components/MonthPicker';
import { TransactionList } from '../components/TransactionList';
import { useSpending } from '../hooks/useSpending';

function openPasteScreen(): void {
  router.push('/paste-message');
}

export function SpendingScreen(): ReactElement {
  const model = useSpending();
  const goBack = useGoBack();

  if (model.isBookEmpty) {
    return (
      <Screen header={<Header title={strings.title} onBack={goBack} />}>
        {model.isRestoring ? (
          <FeedSkeleton count={6} />
        ) : (
          <EmptyState
            illustration="spending"
            {...strings.empty}
            action={{ label: strings.empty.action, onPress: () => router.dismissTo('/') }}
          >
            <Button variant="text" label={strings.paste.title} onPress={openPasteScreen} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const pasteButton = (
    <IconButton icon="clipboard-paste" label={strings.paste.title} onPress={openPasteScreen} />
  );
  return (
    <Screen
      header={<Header title={strings.title} onBack={goBack} actions={pasteButton} />}
      isScrollable={false}
    >
      <MonthPicker month={model.summary.month} months={model.months} onChange={model.selectMonth} />
      <TransactionList model={model} />
    </Screen>
  );
}
