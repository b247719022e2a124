import type { Images } from '@/device/device';

import { createSourceFile, fetchBlob } from './blobs';
import { assertDiskSpace } from './storage';

const JPEG_QUALITY = 0.85;

async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(uri), { imageOrientation: 'from-image' });
}

function getDrawingContext(canvas: OffscreenCanvas): OffscreenCanvasRenderingContext2D {
  return canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
}

function rotateImage(image: ImageBitmap, degrees: number): OffscreenCanvas {
  const canvas =
    degrees % 180 === 0
      ? new OffscreenCanvas(image.width, image.height)
      : new OffscreenCanvas(image.height, image.width);
  const context = getDrawingContext(canvas);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return canvas;
}

export const images: Images = {
  async getSize(uri) {
    const { width, height } = await decodeImage(uri);
    return { width, height };
  },
  async transform(uri, { rotation = 0, crop, resize }) {
    assertDiskSpace();
    const rotated = rotateImage(await decodeImage(uri), rotation);
    const area = crop ?? { x: 0, y: 0, width: rotated.width, height: rotated.height };
    const { width, height } = resize ?? area;
    const output = new OffscreenCanvas(width, height);
    const context = getDrawingContext(output);
    context.imageSmoothingQuality = 'high';
    context.drawImage(rotated, area.x, area.y, area.width, area.height, 0, 0, width, height);
    const blob = await output.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { ...createSourceFile(blob), width, height };
  },
};
