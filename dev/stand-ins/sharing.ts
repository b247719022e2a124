import type { Sharing, SourceFile } from '@/device/device';

import { recordSystemRequest } from '../phone-state';
import { createSourceFile, fetchBlob } from './blobs';

let incomingFiles: SourceFile[] = [];

export function addIncomingFiles(files: Blob[]): void {
  incomingFiles = [...incomingFiles, ...files.map(createSourceFile)];
}

/** A browser download stands in for the share sheet. */
function downloadBlob(blob: Blob, name: string): void {
  recordSystemRequest(`share:${name}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

export const sharing: Sharing = {
  shareText: async ({ name, mimeType, content }) =>
    downloadBlob(new Blob([content], { type: mimeType }), name),
  shareDownload: async ({ name, url }) => downloadBlob(await fetchBlob(url), name),
  getIncomingFiles: async () => incomingFiles,
  clearIncomingFiles() {
    incomingFiles = [];
  },
};
