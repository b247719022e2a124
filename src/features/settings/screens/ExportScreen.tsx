import type { ReactElement } from 'react';

import { Badge, Banner, Button, EmptyState, Header, ProgressBar, Screen } from '@/components';
import { formatDate } from '@/domain/dates';
import { useGoBack, useLocaleTag } from '@/hooks';
import type { ExportInfo } from '@/data/export-slice';
import { exportStrings as strings } from '@/strings/settings';

import { ExportForm } from '../components/ExportForm';
import { useExport } from '../hooks/useExport';

function ExportWarnings({ result }: { result: ExportInfo }): ReactElement {
  const { missingImageCount, unreadableRows } = result;
  return (
    <>
      {missingImageCount > 0 && (
        <Banner tone="warning" title={strings.getMissingImages(missingImageCount)} />
      )}
      {unreadableRows.length > 0 && (
        <Banner
          tone="warning"
          title={strings.getUnreadableTitle(unreadableRows.length)}
          message={strings.getUnreadableMessage(unreadableRows)}
        />
      )}
    </>
  );
}

export function ExportScreen(): ReactElement {
  const goBack = useGoBack();
  const locale = useLocaleTag();
  const state = useExport();
  const { request, canCreate, progress, result, create, share, startOver } = state;
  const header = <Header isForm title={strings.title} onBack={goBack} />;

  if (progress !== null) {
    return (
      <Screen header={header}>
        <EmptyState illustration="download" {...strings.running}>
          <ProgressBar label={strings.progress} progress={progress} />
        </EmptyState>
      </Screen>
    );
  }

  if (result?.receiptCount === 0) {
    const action = { label: strings.empty.action, onPress: startOver };
    return (
      <Screen header={header}>
        <ExportWarnings result={result} />
        <EmptyState illustration="search" {...strings.empty} action={action} />
      </Screen>
    );
  }

  if (result) {
    const footer = (
      <>
        <Button
          icon="share-2"
          label={strings.share}
          isLoading={share.isRunning}
          onPress={share.run}
        />
        <Button variant="text" size="medium" label={strings.again} onPress={startOver} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <ExportWarnings result={result} />
        <EmptyState
          illustration="done"
          title={strings.ready.title}
          message={strings.ready.getMessage(result.receiptCount)}
        >
          <Badge
            icon="calendar"
            label={`${formatDate(request.from, locale)} – ${formatDate(request.to, locale)}`}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={strings.create} isDisabled={!canCreate} onPress={create} />}
    >
      <ExportForm state={state} />
    </Screen>
  );
}
