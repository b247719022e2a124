import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '../device';

interface PermissionAdapter {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

type ExpoResponse = PermissionResponse & { accessPrivileges?: 'all' | 'limited' | 'none' };

/** Android tells a blocked permission from a denied one only in the answer to a request. */
const SMS_REFUSAL_KEY = 'device/smsRefusal';
const CAMERA_ANSWER_KEY = 'device/cameraAnswer';

function toStatus({ status, canAskAgain, accessPrivileges }: ExpoResponse): PermissionStatus {
  if (status === 'granted') return accessPrivileges === 'limited' ? 'limited' : 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function createExpoAdapter(
  get: () => Promise<ExpoResponse>,
  request: () => Promise<ExpoResponse>,
): PermissionAdapter {
  return {
    getStatus: async () => toStatus(await get()),
    request: async () => toStatus(await request()),
  };
}

function createFixedAdapter(status: PermissionStatus): PermissionAdapter {
  return { getStatus: async () => status, request: async () => status };
}

const androidSmsAdapter: PermissionAdapter = {
  async getStatus() {
    if (await PermissionsAndroid.check('android.permission.READ_SMS')) return 'granted';
    const refusal = await AsyncStorage.getItem(SMS_REFUSAL_KEY);
    return refusal === 'blocked' || refusal === 'denied' ? refusal : 'undetermined';
  },
  async request() {
    const answer = await PermissionsAndroid.request('android.permission.READ_SMS');
    // After a grant, this is the status to show if the user later revokes it.
    const refusal = answer === 'never_ask_again' ? 'blocked' : 'denied';
    await AsyncStorage.setItem(SMS_REFUSAL_KEY, refusal);
    return answer === 'granted' ? 'granted' : refusal;
  },
};

const expoCameraAdapter = createExpoAdapter(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);

/** Expo reports an expired "Only this time" grant as denied, although the user never refused. */
const androidCameraAdapter: PermissionAdapter = {
  async getStatus() {
    const status = await expoCameraAdapter.getStatus();
    if (status !== 'denied') return status;
    const lastAnswer = await AsyncStorage.getItem(CAMERA_ANSWER_KEY);
    return lastAnswer === 'granted' ? 'undetermined' : 'denied';
  },
  async request() {
    const status = await expoCameraAdapter.request();
    await AsyncStorage.setItem(CAMERA_ANSWER_KEY, status);
    return status;
  },
};

const isAndroid = Platform.OS === 'android';

const ADAPTERS: Record<PermissionName, PermissionAdapter> = {
  camera: isAndroid ? androidCameraAdapter : expoCameraAdapter,
  contacts: createExpoAdapter(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
  // Android's photo picker gives access to the chosen photos without a permission.
  photos: isAndroid
    ? createFixedAdapter('granted')
    : createExpoAdapter(
        ImagePicker.getMediaLibraryPermissionsAsync,
        ImagePicker.requestMediaLibraryPermissionsAsync,
      ),
  sms: isAndroid ? androidSmsAdapter : createFixedAdapter('unavailable'),
};

export const permissions: Permissions = {
  getStatus: (name) => ADAPTERS[name].getStatus(),
  request: (name) => ADAPTERS[name].request(),
  openSystemSettings: () => openSettings(),
};
