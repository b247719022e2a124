import type { Picker, SourceFile } from '@/device/device';

import { createSourceFile } from './blobs';

function pickFiles(accept: string, limit: number): Promise<SourceFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: limit > 1,
    });
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, limit).map(createSourceFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const picker: Picker = {
  pickImages: (limit) => pickFiles('image/*', limit),
  pickDocuments: () => pickFiles('application/pdf,image/*', Infinity),
  takePendingImages: async () => [],
};
