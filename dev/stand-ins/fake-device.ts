import type { Device, Locale } from '@/device/device';
import { createMemoryInbox } from '@/testing/memory-inbox';

import { API_URL, FAKE_GOOGLE_URL } from '../addresses';
import { getPhoneState, recordSystemRequest } from '../phone-state';
import { appState } from './app-state';
import { backgroundTask } from './background-task';
import { BrowserDatePicker } from './BrowserDatePicker';
import { connectivity, installAirplaneMode } from './connectivity';
import { consentBrowser } from './consent-browser';
import { crypto } from './crypto';
import { installDisplay } from './display';
import { createFiles } from './files';
import { images } from './images';
import { assertPermission, permissions } from './permissions';
import { picker } from './picker';
import { SampleCamera } from './SampleCamera';
import { sharing } from './sharing';
import { secureStore, storage } from './storage';

/** A browser reports no currency. */
const CURRENCIES_BY_REGION: Record<string, string> = {
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  KR: 'KRW',
  US: 'USD',
};

function getLocale(): Locale {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const region = new Intl.Locale(locale).maximize().region ?? null;
  const currency = CURRENCIES_BY_REGION[region ?? ''] ?? null;
  return { languageTag: locale, region, currency, timeZone };
}

/** Opens pages of the development stack. Any other URL is only listed in the control panel. */
async function openUrl(url: string): Promise<void> {
  recordSystemRequest(url);
  const localPorts = [API_URL, FAKE_GOOGLE_URL].map((address) => new URL(address).port);
  const { hostname, port } = new URL(url);
  if (['localhost', '127.0.0.1'].includes(hostname) && localPorts.includes(port)) {
    window.open(url, '_blank', 'noopener');
  }
}

export async function createFakeDevice(): Promise<Device> {
  installAirplaneMode();
  await installDisplay();
  return {
    platform: getPhoneState().platform,
    config: { apiUrl: API_URL, appVersion: 'development' },
    storage,
    secureStore,
    crypto,
    connectivity,
    appState,
    consentBrowser,
    permissions,
    files: await createFiles(),
    images,
    picker,
    sharing,
    inbox: createMemoryInbox(() => {
      assertPermission('sms');
      return getPhoneState().inbox;
    }),
    contacts: {
      async listContacts() {
        assertPermission('contacts');
        const { contacts, permissions: statuses } = getPhoneState();
        return statuses.contacts === 'limited' ? contacts.slice(0, 1) : contacts;
      },
    },
    backgroundTask,
    Camera: SampleCamera,
    DatePicker: BrowserDatePicker,
    getLocale,
    openUrl,
    readClipboard: async () => getPhoneState().clipboard,
    reportError: (error) => console.error(error),
  };
}
