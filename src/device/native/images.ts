import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Images, ImageTransform } from '../device';

const JPEG_QUALITY = 0.85;

/** Releases the bitmaps after `readImage`: garbage collection is too late for a batch of photos. */
async function renderImage<Result>(
  uri: string,
  { rotation, crop, resize }: ImageTransform,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    if (rotation) context.rotate(rotation);
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    if (resize) context.resize(resize);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export const images: Images = {
  getSize: (uri) => renderImage(uri, {}, async ({ width, height }) => ({ width, height })),
  transform: (sourceUri, transform) =>
    renderImage(sourceUri, transform, async (image) => {
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height, mimeType: 'image/jpeg' };
    }),
};
