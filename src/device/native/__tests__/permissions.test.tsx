import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { permissions } from '../permissions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getMediaLibraryPermissionsAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
});

it.each([
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['granted', { status: 'granted', canAskAgain: true }],
  ['limited', { status: 'granted', canAskAgain: true, accessPrivileges: 'limited' }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false, accessPrivileges: 'none' }],
])('reports %s for the Expo response %j', async (expectedStatus, response) => {
  Contacts.getPermissionsAsync.mockResolvedValue({ ...response, expires: 'never' });
  expect(await permissions.getStatus('contacts')).toBe(expectedStatus);
});

it.each([
  ['granted', 'undetermined'],
  ['denied', 'denied'],
])(
  'reports a missing camera permission on Android, last answered %s, as %s',
  async (answer, expectedStatus) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: answer, canAskAgain: true });
    await permissions.request('camera');
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect(await permissions.getStatus('camera')).toBe(isAndroid ? expectedStatus : 'denied');
  },
);

it('needs a photos permission on iOS only', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await permissions.getStatus('photos')).toBe(isAndroid ? 'granted' : 'undetermined');
});

it.each([
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('remembers the SMS answer %s as %s on Android', async (answer, expectedStatus) => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
  await permissions.request('sms');
  expect(await permissions.getStatus('sms')).toBe(isAndroid ? expectedStatus : 'unavailable');
});

it('sees an SMS permission that was granted in Android’s settings after a block', async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  await permissions.request('sms');
  PermissionsAndroid.check.mockResolvedValue(true);
  expect(await permissions.getStatus('sms')).toBe(isAndroid ? 'granted' : 'unavailable');
});
