import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { selectCapture } from '@/data/selectors';
import type { ReviewParams } from '@/features/capture';
import { useAppSelector } from '@/hooks';

import { CaptureEditor } from '../components/CaptureEditor';
import { DraftReview } from '../components/DraftReview';
import { useReviewStack } from '../hooks/useReviewStack';

function DraftStack(params: ReviewParams): ReactElement | null {
  const stack = useReviewStack(params);
  return stack.draft ? (
    <DraftReview key={stack.draft.id} draft={stack.draft} stack={stack} />
  ) : null;
}

/** Reviews a draft or a stack of drafts, or edits the saved capture with that id. */
export function ReviewScreen(): ReactElement {
  const { id, stack } = useLocalSearchParams<ReviewParams>();
  const capture = useAppSelector((state) => selectCapture(state, id));
  // Decided once: saving a draft creates a capture with the same id.
  const [isEdit] = useState(capture !== undefined && stack === undefined);
  return isEdit && capture ? (
    <CaptureEditor capture={capture} />
  ) : (
    <DraftStack id={id} stack={stack} />
  );
}
