import { uniq } from 'es-toolkit';
import * as yup from 'yup';

import { isPlausiblePhone, normalizePhone } from '@/domain/phones';
import type { CardData } from '@/domain/records';

import { createTextSchema, type FormContext } from './text-rules';

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

/** Lazy, because the name is required only when the company is empty. */
export const cardFormSchema: yup.Lazy<object> = yup.lazy(({ company = '' }: Partial<CardData>) =>
  yup.object({
    fullName: createTextSchema((text) => (text || company.trim() ? null : 'nameOrCompanyMissing')),
    company: createTextSchema(),
    title: createTextSchema(),
    phones: yup.array(
      createTextSchema((text) => (!text || isPlausiblePhone(text) ? null : 'phoneInvalid')),
    ),
    emails: yup.array(
      createTextSchema((text) => (!text || EMAIL_PATTERN.test(text) ? null : 'emailInvalid')),
    ),
    address: createTextSchema(),
    website: createTextSchema(),
  }),
);

/** Trims the form's `values`, drops blank and repeated entries, and converts phones to E.164. */
export function toCardData(values: CardData, { region }: FormContext): CardData {
  return {
    fullName: values.fullName.trim(),
    company: values.company.trim(),
    title: values.title.trim(),
    phones: uniq(values.phones.map((phone) => normalizePhone(phone, region)).filter(Boolean)),
    emails: uniq(values.emails.map((email) => email.trim()).filter(Boolean)),
    address: values.address.trim(),
    website: values.website.trim(),
  };
}
