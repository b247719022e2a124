import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { picker } from '../picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/a.heic', width: 3024, height: 4032, mimeType: 'image/heic' };
const SOURCE_FILE = { uri: ASSET.uri, mimeType: 'image/heic' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns no more images than the limit', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET, ASSET, ASSET] });
  const files = picker.pickImages(2);
  await jest.runAllTimersAsync();
  expect(await files).toEqual([SOURCE_FILE, SOURCE_FILE]);
});

it('holds back several images while the iOS picker closes', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET, ASSET] });
  const onPicked = jest.fn();
  void picker.pickImages(2).then(onPicked);
  await jest.advanceTimersByTimeAsync(300);
  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

it('returns no document after a cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickDocuments()).toEqual([]);
});

it.each([
  [{ canceled: false, assets: [ASSET] }, [SOURCE_FILE]],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
  [null, []],
])('maps the pending result %j', async (result, expectedFiles) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await picker.takePendingImages()).toEqual(expectedFiles);
});
