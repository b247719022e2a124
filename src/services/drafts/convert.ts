import { getStoredSize, isFullCrop, rotateSize, toPixelRectangle } from '@/domain/crop';
import type { Draft, DraftImage } from '@/domain/records';

import type { AccountContext } from '../context';
import { createImageFileName } from '../images';
import { replaceImageFile, updateImage } from './draft-records';

export const CONVERSION_FAILED = 'conversion_failed';

export function needsConversion(draft: Draft): boolean {
  return draft.images.some((image) => image.stage === 'unconverted');
}

export function isCropPending({ stage, crop }: DraftImage): boolean {
  return stage === 'unconverted' && !isFullCrop(crop);
}

/** Stores the cropped, downscaled JPEG of `image` and resolves with its file name. */
async function storeJpeg(account: AccountContext, image: DraftImage): Promise<string> {
  const { device } = account;
  const { rotation, region } = image.crop;
  const uri = device.files.getUri(image.fileName);
  const crop = toPixelRectangle(region, rotateSize(await device.images.getSize(uri), rotation));
  const jpeg = await device.images.transform(uri, { rotation, crop, resize: getStoredSize(crop) });
  const fileName = createImageFileName(account, 'jpg');
  await device.files.save(jpeg.uri, fileName);
  return fileName;
}

/** Resolves with false if the image stays unconverted. Its original is then kept. */
async function convertImage(
  account: AccountContext,
  draftId: string,
  image: DraftImage,
): Promise<boolean> {
  const jpegFileName = await storeJpeg(account, image).catch(() => null);
  if (jpegFileName !== null) {
    await replaceImageFile(account, draftId, image, jpegFileName);
    return true;
  }
  // The server decodes more formats than the phone, so a retry that fails too leaves it to the
  // server. Not for a cropped image: the server would read the part that the user left out.
  const canServerConvert = image.hasConversionFailed && !isCropPending(image);
  await updateImage(account, draftId, image.fileName, {
    hasConversionFailed: true,
    stage: canServerConvert ? 'serverConverted' : 'unconverted',
  });
  return canServerConvert;
}

/**
 * Converts the draft's originals one at a time, because each one is decoded whole in memory.
 * Resolves with whether all succeeded. The caller must hold `lockImages`.
 */
export async function convertImages(account: AccountContext, draftId: string): Promise<boolean> {
  let isComplete = true;
  for (const image of account.database.get('drafts', draftId)?.images ?? []) {
    if (image.stage === 'unconverted' && !(await convertImage(account, draftId, image))) {
      isComplete = false;
    }
  }
  return isComplete;
}
