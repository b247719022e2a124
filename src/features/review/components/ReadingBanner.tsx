import type { ReactElement } from 'react';

import { Banner } from '@/components';
import type { ReadingPause } from '@/data/drafts-slice';
import type { Draft, Extraction } from '@/domain/records';
import { canRetryDraft, CONVERSION_FAILED } from '@/services/drafts';
import { commonStrings } from '@/strings/common';
import { getFailureMessage } from '@/strings/errors';
import { reviewStrings } from '@/strings/review';

const { failure } = reviewStrings;

interface ReadingBannerProps {
  draft: Draft;
  pause: ReadingPause | null;
  onRetry: () => void;
  onRemoveUnusableFiles: () => void;
}

/** The currency is left out: the server can guess it from the phone's region alone. */
function isEmpty({ fields }: Extraction): boolean {
  return Object.entries(fields).every(([name, { value }]) => name === 'currency' || !value?.length);
}

/** Says why the form is not filled in, and what the user can do about it. */
export function ReadingBanner({
  draft,
  pause,
  onRetry,
  onRemoveUnusableFiles,
}: ReadingBannerProps): ReactElement | null {
  const retry = { label: commonStrings.tryAgain, onPress: onRetry };
  const removeFile = { label: failure.removeFile, onPress: onRemoveUnusableFiles };

  if (draft.status === 'extracting') {
    if (!pause) return <Banner tone="info" icon="scan-line" {...reviewStrings.stillExtracting} />;
    return (
      <Banner
        tone="neutral"
        icon={pause === 'offline' ? 'cloud-off' : 'clock'}
        {...reviewStrings.pauses[pause]}
      />
    );
  }
  if (draft.error === null) {
    const isNothingFound = draft.extraction !== null && isEmpty(draft.extraction);
    return isNothingFound ? <Banner tone="warning" {...reviewStrings.nothingFound} /> : null;
  }
  if (draft.error === CONVERSION_FAILED) {
    return (
      <Banner
        tone="error"
        title={failure.conversionTitle}
        message={failure.conversionMessage}
        action={retry}
        secondaryAction={removeFile}
      />
    );
  }
  if (!canRetryDraft(draft)) {
    return (
      <Banner
        tone="error"
        title={failure.rejectionTitle}
        message={getFailureMessage(draft.error)}
        action={removeFile}
      />
    );
  }
  const message =
    draft.error === 'storage_limit_reached' ? getFailureMessage(draft.error) : failure.message;
  return <Banner tone="warning" title={failure.title} message={message} action={retry} />;
}
