import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import type { Device } from '../device';
import { appState } from './app-state';
import { backgroundTask } from './background-task';
import { Camera } from './Camera';
import { loadConfig } from './config';
import { connectivity } from './connectivity';
import { createConsentBrowser } from './consent-browser';
import { contacts } from './contacts';
import { reportError, startCrashReports } from './crash-reports';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { images } from './images';
import { inbox } from './inbox';
import { getLocale } from './locale';
import { permissions } from './permissions';
import { picker } from './picker';
import { secureStore } from './secure-store';
import { sharing } from './sharing';

export function createNativeDevice(): Device {
  const { apiUrl, appVersion, scheme, sentryDsn, variant } = loadConfig();
  startCrashReports({ dsn: sentryDsn, environment: variant });
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    config: { apiUrl, appVersion },
    storage: AsyncStorage,
    secureStore,
    crypto,
    connectivity,
    appState,
    consentBrowser: createConsentBrowser(scheme),
    permissions,
    files,
    images,
    picker,
    sharing,
    inbox,
    contacts,
    backgroundTask,
    Camera,
    DatePicker,
    getLocale,
    openUrl: (url) => Linking.openURL(url),
    readClipboard: () => Clipboard.getStringAsync(),
    reportError,
  };
}
