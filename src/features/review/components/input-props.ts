import type { InputProps } from '@/components';
import type { FieldName } from '@/domain/drafts';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';

/** Connects the input at `path` to the form's focus order, highlight and error timing. */
export function getInputProps(
  form: ReviewForm,
  name: FieldName,
  path: string = name,
): Omit<InputProps, 'label'> {
  return {
    ref: (input) => form.registerInput(path, input),
    enterKeyHint: form.isLastInput(path) ? 'done' : 'next',
    // Keeps the keyboard open while the focus moves.
    submitBehavior: 'submit',
    // The fields describe a shop or another person, never the phone's owner.
    autoComplete: 'off',
    autoCorrect: false,
    onSubmitEditing: () => form.focusNext(path),
    onFocus: () => form.markFocused(name),
    onBlur: () => form.markBlurred(path),
  };
}

export function getWarning(form: ReviewForm, name: FieldName): string | undefined {
  if (!form.isFlagged(name)) return undefined;
  return form.values[name].length > 0 ? reviewStrings.checkThis : reviewStrings.notFound;
}
