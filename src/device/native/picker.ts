import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Picker, SourceFile } from '../device';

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
