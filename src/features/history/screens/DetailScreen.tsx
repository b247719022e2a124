import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Badge,
  Banner,
  Button,
  EmptyState,
  Header,
  IconButton,
  Row,
  RowGroup,
  Screen,
} from '@/components';
import { selectCapture } from '@/data/selectors';
import { Inline, sizes, Stack, Text } from '@/design-system';
import { formatDateTime } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import type { Capture } from '@/domain/records';
import { SyncBanner } from '@/features/app';
import { getCaptureBadge, getCaptureTitle } from '@/features/capture-card';
import { useAppSelector, useGoBack, useLocaleTag } from '@/hooks';
import { captureStrings, detailStrings as strings } from '@/strings/history';

import { BookkeepingDetails } from '../components/BookkeepingDetails';
import { CaptureImages } from '../components/CaptureImages';
import { CardDetails } from '../components/CardDetails';
import { ReceiptDetails } from '../components/ReceiptDetails';
import { useDetail } from '../hooks/useDetail';

interface SummaryProps {
  capture: Capture;
  /** Null while the capture has no row. */
  onOpenRow: (() => void) | null;
}

function Summary({ capture, onOpenRow }: SummaryProps): ReactElement {
  const locale = useLocaleTag();
  const { kind, data } = capture;
  const position =
    kind === 'card' && [data.title, data.fullName && data.company].filter(Boolean).join(' · ');
  return (
    <Stack>
      <Stack>
        <Text role="heading" variant={kind === 'receipt' ? 'heading' : 'title'}>
          {getCaptureTitle(capture)}
        </Text>
        {kind === 'receipt' && (
          <Text variant="title" isTabular>
            {formatMoney(data.total, data.currency, locale)}
          </Text>
        )}
        {position ? <Text color="textSecondary">{position}</Text> : null}
      </Stack>
      <Inline
        justify="space-between"
        wrap
        style={{ minHeight: sizes.touchTarget, alignContent: 'center' }}
      >
        <Inline aria-live="polite">
          <Badge {...getCaptureBadge(capture)} />
        </Inline>
        {onOpenRow && (
          <Button
            variant="tinted"
            size="small"
            icon="file-spreadsheet"
            label={strings.openInSpreadsheet}
            onPress={onOpenRow}
            style={{ flexShrink: 1 }}
          />
        )}
      </Inline>
    </Stack>
  );
}

function CaptureDetail({ capture }: { capture: Capture }): ReactElement {
  const goBack = useGoBack();
  const locale = useLocaleTag();
  const { banner, openRow, edit, remove } = useDetail(capture);

  return (
    <Screen
      header={
        <Header
          title={captureStrings.kinds[capture.kind]}
          onBack={goBack}
          actions={<IconButton icon="pencil" label={strings.edit} onPress={edit} />}
        />
      }
    >
      {banner ? <Banner {...banner} /> : capture.status === 'queued' && <SyncBanner />}
      <CaptureImages capture={capture} />
      <Summary capture={capture} onOpenRow={openRow} />
      {capture.kind === 'receipt' ? (
        <>
          <ReceiptDetails receipt={capture.data} />
          <BookkeepingDetails captureId={capture.id} />
        </>
      ) : (
        <CardDetails card={capture.data} />
      )}
      <RowGroup label={strings.record}>
        <Row title={strings.saved} value={formatDateTime(capture.createdAt, locale)} />
        {capture.updatedAt !== capture.createdAt && (
          <Row title={strings.edited} value={formatDateTime(capture.updatedAt, locale)} />
        )}
      </RowGroup>
      <Button variant="destructiveText" icon="trash" label={strings.delete} onPress={remove} />
    </Screen>
  );
}

export function DetailScreen(): ReactElement {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const capture = useAppSelector((state) => selectCapture(state, id));
  if (capture) return <CaptureDetail capture={capture} />;
  return (
    <Screen>
      <EmptyState
        illustration="search"
        {...strings.missing}
        action={{ label: strings.missing.action, onPress: () => router.dismissTo('/history') }}
      />
    </Screen>
  );
}
