import type { Device } from '@/device/device';
import { toIsoDate } from '@/domain/dates';
import type { FormContext } from '@/domain/validation';

const FALLBACK_CURRENCY = 'USD';

export function getFormContext(device: Device): FormContext {
  const { languageTag, region, currency } = device.getLocale();
  return {
    locale: languageTag,
    region,
    defaultCurrency: currency ?? FALLBACK_CURRENCY,
    today: toIsoDate(Date.now()),
  };
}
