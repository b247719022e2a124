import type { RecordWriter } from '@/data/database';
import { getJobId, type Capture, type CaptureImage, type OutboxJob } from '@/domain/records';

import type { AccountContext } from '../context';
import { getErrorCode, type FailureCode } from '../errors';
import { uploadImage } from '../images';
import { enqueueStoredRecord } from '../spreadsheet/refill';
import { enqueueMediaDeletion, enqueueMediaDeletions } from './enqueue';

const FILE_REFUSALS: FailureCode[] = [
  'body_too_large',
  'file_empty',
  'file_too_large',
  'not_an_image',
  'too_many_pixels',
];

function isImageLinkWritten({ target, op }: OutboxJob): boolean {
  return op === 'append' && target !== 'Messages' && target !== 'Contacts';
}

/**
 * Resolves with null if the server cannot use the file. Review has already said so, and the user
 * saved the fields all the same: the row is written without this image, and the file stays.
 */
async function uploadUnlessRefused(
  account: AccountContext,
  image: CaptureImage,
): Promise<string | null> {
  try {
    return await uploadImage(account, image);
  } catch (error) {
    if (FILE_REFUSALS.includes(getErrorCode(error))) return null;
    throw error;
  }
}

function storeMediaKey(
  writer: RecordWriter,
  captureId: string,
  fileName: string,
  mediaKey: string,
): void {
  const capture = writer.get('captures', captureId);
  if (!capture?.images.some((image) => image.fileName === fileName)) {
    // The user deleted the capture or the image during the upload.
    enqueueMediaDeletion(writer, mediaKey);
    return;
  }
  const images = capture.images.map((image) =>
    image.fileName === fileName ? { ...image, mediaKey } : image,
  );
  writer.put('captures', { ...capture, images });
}

/**
 * Uploads the job's images that the server does not have, and resolves with all of their keys.
 * Resolves with undefined if the job leaves the ImageLink cell alone. So does a record without
 * images: in a shared spreadsheet, its row can link to the images of another account.
 */
export async function uploadJobImages(
  account: AccountContext,
  job: OutboxJob,
): Promise<string[] | undefined> {
  if (!isImageLinkWritten(job)) return undefined;
  // A receipt's transaction has the receipt's id, so both rows link to the same images.
  const capture = account.database.get('captures', job.recordId);
  if (!capture) return undefined;

  const mediaKeys: string[] = [];
  for (const image of capture.images) {
    const { fileName } = image;
    if (image.mediaKey !== null) {
      mediaKeys.push(image.mediaKey);
    } else if (fileName !== null && (await account.device.files.exists(fileName))) {
      const mediaKey = await uploadUnlessRefused(account, image);
      if (mediaKey === null) continue;
      await account.database.write((writer) =>
        storeMediaKey(writer, capture.id, fileName, mediaKey),
      );
      mediaKeys.push(mediaKey);
    }
  }
  return mediaKeys.length > 0 ? mediaKeys : undefined;
}

/** A receipt and its transaction link to the same images, so new keys concern both rows. */
function enqueueOtherLinkedRow(writer: RecordWriter, job: OutboxJob, capture: Capture): void {
  if (capture.kind !== 'receipt' || capture.isRowMissing) return;
  const otherTarget = job.target === 'Receipts' ? 'Transactions' : 'Receipts';
  // Replacing a pending append would reset its attempts, and it writes the link anyway.
  if (writer.get('jobs', getJobId(otherTarget, capture.id))?.op === 'append') return;
  enqueueStoredRecord(writer, otherTarget, capture.id);
}

/** After `media_not_found`: the next attempt uploads the phone's copies again. */
export function prepareImageReupload(writer: RecordWriter, job: OutboxJob): void {
  const capture = writer.get('captures', job.recordId);
  if (!capture) return;
  const localImages = capture.images.filter((image) => image.fileName !== null);
  // The refusal does not name the missing key, so the server may still hold the other pages.
  enqueueMediaDeletions(writer, localImages);
  const images = localImages.map((image) => ({ ...image, mediaKey: null }));
  writer.put('captures', { ...capture, images });
  enqueueOtherLinkedRow(writer, job, capture);
}
