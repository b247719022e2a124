import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner, Button, Header } from '@/components';
import { Inline, useAnnouncement } from '@/design-system';
import type { Draft } from '@/domain/records';
import { BatchSummary, SourceSheet } from '@/features/capture';
import { useGoBack } from '@/hooks';
import { reviewStrings as strings } from '@/strings/review';

import { useDraftReview } from '../hooks/useDraftReview';
import type { ReviewStack } from '../hooks/useReviewStack';
import { CardForm } from './CardForm';
import { DraftDialogs } from './DraftDialogs';
import { FormSkeleton } from './FormSkeleton';
import { ReadingBanner } from './ReadingBanner';
import { ReceiptForm } from './ReceiptForm';
import { ReviewLayout } from './ReviewLayout';

function getTitle({ kind, images }: Draft, { position, count }: ReviewStack): string {
  if (count > 1) return strings.position(position, count);
  return images.length > 0 ? strings.titles[kind] : strings.manualTitles[kind];
}

export function DraftReview({ draft, stack }: { draft: Draft; stack: ReviewStack }): ReactElement {
  const goBack = useGoBack();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const model = useDraftReview(draft, stack, () => scrollRef.current?.scrollTo({ y: 0 }));
  const { form, images, duplicate } = model;
  const title = getTitle(draft, stack);
  useAnnouncement(draft.extraction ? `${title}. ${strings.extracted}` : title);

  const skipButton = (
    <Button variant="text" size="small" label={strings.skip} onPress={stack.skip} />
  );
  const footer = (
    <Inline gap="sm">
      <Button variant="destructiveText" label={strings.discard} onPress={model.requestDiscard} />
      <Button
        label={stack.hasNext ? strings.saveAndNext : strings.save}
        isDisabled={!model.isFormShown}
        isLoading={model.isBusy}
        onPress={model.requestSave}
        style={{ flex: 1 }}
      />
    </Inline>
  );

  return (
    <>
      <ReviewLayout
        header={
          <Header isForm title={title} onBack={goBack} actions={stack.hasNext && skipButton} />
        }
        image={images.panel}
        footer={footer}
        scrollRef={scrollRef}
      >
        {stack.remainingDrafts.length > 1 && (
          <BatchSummary
            drafts={stack.remainingDrafts}
            totalCount={stack.count}
            onBeforeSave={model.flushEdits}
          />
        )}
        {duplicate && (
          <Banner
            tone="warning"
            icon="copy"
            title={duplicate.title}
            message={duplicate.message}
            action={{ label: strings.duplicate.keepBoth, onPress: duplicate.dismiss }}
            secondaryAction={{ label: strings.duplicate.view, onPress: duplicate.view }}
          />
        )}
        {model.isFormShown ? (
          <>
            <ReadingBanner
              draft={draft}
              pause={model.pause}
              onRetry={model.retry}
              onRemoveUnusableFiles={images.removeUnusableFiles}
            />
            {draft.kind === 'receipt' ? (
              <ReceiptForm form={form} captureId={draft.id} autoFocus={model.isEmpty} />
            ) : (
              <CardForm form={form} autoFocus={model.isEmpty} />
            )}
            {images.panel ? (
              <Button
                variant="text"
                size="medium"
                label={strings.switchKind[draft.kind]}
                onPress={model.switchKind}
              />
            ) : (
              <Button
                variant="secondary"
                size="medium"
                icon="image-plus"
                label={strings.image.add}
                onPress={images.sourceSheet.open}
              />
            )}
          </>
        ) : (
          <FormSkeleton kind={draft.kind} onFillInByHand={model.showForm} />
        )}
      </ReviewLayout>
      <SourceSheet kind={draft.kind} draftId={draft.id} controls={images.sourceSheet} />
      <DraftDialogs model={model} onLeave={stack.close} />
    </>
  );
}
