import { delay } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Picker, SourceFile } from '../device';

const IOS_DISMISS_ANIMATION_MS = 600;

function toSourceFiles(
  assets: { uri: string; mimeType?: string }[] | null,
  defaultMimeType: string,
): SourceFile[] {
  return (assets ?? []).map(({ uri, mimeType }) => ({
    uri,
    mimeType: mimeType ?? defaultMimeType,
  }));
}

export const picker: Picker = {
  async pickImages(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    // The result arrives while the picker is still closing, when iOS cannot present the sheet that
    // asks how to group several photos. The library has no event for the end of that animation.
    if (Platform.OS === 'ios' && assets && assets.length > 1) await delay(IOS_DISMISS_ANIMATION_MS);
    // Android's fallback picker ignores `selectionLimit`.
    return toSourceFiles(assets, 'image/jpeg').slice(0, limit);
  },
  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return toSourceFiles(assets, 'application/pdf');
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toSourceFiles(result.assets, 'image/jpeg') : [];
  },
};
