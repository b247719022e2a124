import * as yup from 'yup';

import type { AmountProblem } from '@/domain/money';

/** The schemas report these codes as their messages; the screens translate them. */
export type FormProblem =
  | AmountProblem
  | 'negativeAmount'
  | 'dateMissing'
  | 'dateInFuture'
  | 'currencyMissing'
  | 'quantityInvalid'
  | 'nameOrCompanyMissing'
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'textTooLong';

/** What the forms need to know about the phone. */
export interface FormContext {
  locale: string;
  region: string | null;
  defaultCurrency: string;
  today: string;
}

export const MAX_TEXT_LENGTH = 500;

/** A text field that is invalid when `findProblem` returns a code for its trimmed value. */
export function createTextSchema(
  findProblem: (text: string) => FormProblem | null = () => null,
): yup.StringSchema<string | undefined> {
  // Formik passes an empty field as undefined.
  return yup.string().test('problem', (value, { createError }) => {
    const text = value?.trim() ?? '';
    const problem = text.length > MAX_TEXT_LENGTH ? 'textTooLong' : findProblem(text);
    return problem === null || createError({ message: problem });
  });
}
