import { getIn, useFormik } from 'formik';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { playHaptic } from '@/design-system';
import {
  listFlaggedFields,
  parseCardValues,
  parseReceiptValues,
  type FieldName,
} from '@/domain/drafts';
import type {
  BoundingBox,
  CaptureContent,
  CaptureKind,
  CardData,
  CardFields,
  Extraction,
  FormEdits,
  ReceiptData,
  ReceiptFields,
  ReceiptFormValues,
} from '@/domain/records';
import {
  cardFormSchema,
  createReceiptFormSchema,
  type FormContext,
  type FormProblem,
} from '@/domain/validation';
import { reviewStrings } from '@/strings/review';

import { useInputFocus, type InputFocus } from './useInputFocus';

/** The two forms share no field, so one state serves both and survives a change of kind. */
export type FormValues = ReceiptFormValues & CardData;

type EditableValues = FormValues & Required<Pick<FormEdits, 'bookkeeping'>>;

type TextFieldName = Exclude<FieldName, 'items'>;

type Readings = Partial<ReceiptFields & CardFields>;

interface ReviewFormOptions {
  kind: CaptureKind;
  context: FormContext;
  /** The values before any edit. The fields that the user has not changed follow them. */
  baseValues: FormValues;
  extraction?: Extraction | null;
  initialEdits?: FormEdits;
  onEdit?: (edits: FormEdits) => void;
  scrollToTop: () => void;
}

/** A `name` is a top-level field; a `path` also addresses list entries, as in `items.0.amount`. */
export interface ReviewForm extends InputFocus {
  kind: CaptureKind;
  context: FormContext;
  values: FormValues;
  edits: FormEdits;
  /** Null while the form is not valid. */
  content: CaptureContent | null;
  /** Where the focused field was read on the image. Before any focus: the total or the date. */
  highlight: BoundingBox | null;
  setValue<Name extends keyof EditableValues>(name: Name, value: EditableValues[Name]): void;
  getError(path: string): string | undefined;
  isFlagged(name: FieldName): boolean;
  getAlternatives(name: TextFieldName): string[];
  /** Printed lines that the extraction did not take as items, such as a tip. */
  omittedItems: ReceiptData['items'];
  markFocused(name: FieldName): void;
  markBlurred(path: string): void;
  /** Resolves with the content, or shows the errors, moves to the first and resolves with null. */
  validate(): Promise<CaptureContent | null>;
}

export function useReviewForm({
  kind,
  context,
  baseValues,
  extraction = null,
  initialEdits = {},
  onEdit,
  scrollToTop,
}: ReviewFormOptions): ReviewForm {
  const [edits, setEdits] = useState(initialEdits);
  const [focusedName, setFocusedName] = useState<FieldName | null>(null);
  const [areAllErrorsShown, setAreAllErrorsShown] = useState(false);
  const formik = useFormik<FormValues>({
    initialValues: { ...baseValues, ...edits },
    validationSchema: kind === 'receipt' ? createReceiptFormSchema(context) : cardFormSchema,
    onSubmit: () => undefined,
  });
  const { values } = formik;
  const inputFocus = useInputFocus(kind, values);

  const applyBaseValues = useEffectEvent(() => formik.setValues({ ...baseValues, ...edits }));
  const baseValuesKey = JSON.stringify(baseValues);
  useLayoutEffect(() => void applyBaseValues(), [baseValuesKey, kind]);

  const readings: Readings = extraction?.fields ?? {};
  const flaggedNames = listFlaggedFields(extraction, edits);
  // The date has no input to focus, so an unsure one is shown without being asked for.
  const isDateUnsure = flaggedNames.includes('date') && Boolean(readings.date?.boundingBox);
  const firstHighlightName = isDateUnsure && !flaggedNames.includes('total') ? 'date' : 'total';
  const content =
    kind === 'receipt' ? parseReceiptValues(values, context) : parseCardValues(values, context);

  function getError(path: string): string | undefined {
    const problem: FormProblem | undefined = getIn(formik.errors, path);
    const [name = ''] = path.split('.');
    // An error waits until the user leaves the field, unless the value came from the extraction.
    const isExtracted = !(name in edits) && Boolean(getIn(values, path));
    const isShown = areAllErrorsShown || isExtracted || getIn(formik.touched, path);
    return problem && isShown ? reviewStrings.problems[problem] : undefined;
  }

  return {
    ...inputFocus,
    kind,
    context,
    values,
    edits,
    content,
    highlight: readings[focusedName ?? firstHighlightName]?.boundingBox ?? null,
    setValue(name, value) {
      const nextEdits = { ...edits, [name]: value };
      setEdits(nextEdits);
      onEdit?.(nextEdits);
      void formik.setFieldValue(name, value);
    },
    getError,
    isFlagged: (name) => flaggedNames.includes(name),
    getAlternatives: (name) => readings[name]?.alternatives ?? [],
    omittedItems: readings.items?.alternatives ?? [],
    markFocused: setFocusedName,
    markBlurred(path) {
      if (getIn(values, path)) void formik.setFieldTouched(path);
    },
    async validate() {
      if (content) return content;
      const errors = await formik.validateForm();
      setAreAllErrorsShown(true);
      playHaptic('error');
      // The date and the currency take no focus, which would scroll to them, and sit near the top.
      if (errors.date || errors.currency) scrollToTop();
      inputFocus.focusFirst((path) => Boolean(getIn(errors, path)));
      return null;
    },
  };
}
