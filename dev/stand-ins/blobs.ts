import type { SourceFile } from '@/device/device';

export async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}.`);
  }
  return response.blob();
}

/** The URI is valid until the page reloads, like a cache file that the system may remove. */
export function createSourceFile(blob: Blob): SourceFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type || 'application/octet-stream' };
}
