import { StorageError } from '@/data/record-storage';
import type { SourceFile } from '@/device/device';
import { FULL_CROP } from '@/domain/crop';
import type { CaptureKind, Draft, DraftImage } from '@/domain/records';

import type { AccountContext } from '../context';
import { FileError, getErrorCode, type FailureCode } from '../errors';
import { createImageFileName } from '../images';
import { lockImages, restartReading } from './draft-records';
import { startReading } from './queue';

export const MAX_BATCH_SIZE = 50;

/** The most images that `POST /extract` reads as one document. */
export const MAX_IMAGE_COUNT = 10;

const PDF_MIME_TYPE = 'application/pdf';

/** A copy that fails with less free space than this is attributed to a full disk. */
const MIN_FREE_BYTE_COUNT = 50_000_000;

export interface DraftTarget {
  kind: CaptureKind;
  batchId: string;
  /** Images are appended if a draft with this id exists. */
  draftId: string;
}

export interface BatchResult {
  batchId: string;
  draftIds: string[];
  /** Files past MAX_BATCH_SIZE, and files that could not be copied. */
  skippedCount: number;
  /** Why the last failed copy failed. Null if every copy succeeded. */
  failureCode: FailureCode | null;
}

export function isPdf({ mimeType }: { mimeType: string }): boolean {
  return mimeType === PDF_MIME_TYPE;
}

export function createDraftTarget(
  { device }: AccountContext,
  kind: CaptureKind,
  draftId = device.crypto.createUuid(),
): DraftTarget {
  return { kind, batchId: device.crypto.createUuid(), draftId };
}

function createEmptyDraft({ kind, batchId, draftId }: DraftTarget, drafts: Draft[]): Draft {
  // Drafts are ordered by createdAt, and a batch can add several within one millisecond.
  const createdAt = Math.max(Date.now(), ...drafts.map((draft) => Date.parse(draft.createdAt) + 1));
  return {
    id: draftId,
    kind,
    batchId,
    images: [],
    status: 'draft',
    error: null,
    extraction: null,
    edits: {},
    createdAt: new Date(createdAt).toISOString(),
  };
}

function appendImages(
  account: AccountContext,
  target: DraftTarget,
  images: DraftImage[],
): Promise<void> {
  return lockImages(account, () =>
    account.database.write((writer) => {
      const draft =
        writer.get('drafts', target.draftId) ?? createEmptyDraft(target, writer.list('drafts'));
      writer.put('drafts', { ...draft, ...restartReading([...draft.images, ...images]) });
    }),
  );
}

function createFileName(account: AccountContext, { mimeType }: SourceFile): string {
  // iOS chooses a decoder by the extension. The type comes from another app, so it is not trusted.
  const extension = /^\w+\/([a-z\d]+)$/.exec(mimeType)?.[1] ?? 'bin';
  return createImageFileName(account, extension);
}

async function copyFile(
  { device }: AccountContext,
  sourceUri: string,
  fileName: string,
): Promise<void> {
  try {
    await device.files.save(sourceUri, fileName);
  } catch (cause) {
    // The platforms' errors have no code that tells a full disk from an unreadable source.
    const message = `Could not copy a file to ${fileName}`;
    throw device.files.getFreeByteCount() < MIN_FREE_BYTE_COUNT
      ? new StorageError(message, { cause })
      : new FileError('file_unreadable', message, { cause });
  }
}

/**
 * Copies `files` into the documents directory before anything else, since the system can purge
 * them, and adds them to the target's draft. Either all are added or none is.
 */
export async function addFiles(
  account: AccountContext,
  target: DraftTarget,
  files: SourceFile[],
  stage: 'awaitingCrop' | 'unconverted' = 'unconverted',
): Promise<void> {
  const { device } = account;
  const copies = files.map((file) => ({ file, fileName: createFileName(account, file) }));
  try {
    const images: DraftImage[] = [];
    for (const { file, fileName } of copies) {
      await copyFile(account, file.uri, fileName);
      images.push({
        fileName,
        mimeType: file.mimeType,
        mediaKey: null,
        hash: await device.files.hash(fileName),
        stage: isPdf(file) ? 'serverConverted' : stage,
        crop: FULL_CROP,
        hasConversionFailed: false,
      });
    }
    await appendImages(account, target, images);
  } catch (error) {
    await Promise.all(copies.map(({ fileName }) => device.files.remove(fileName)));
    throw error;
  }
  startReading(account);
}

/** Resolves with the id of a new draft that has no image. */
export async function createManualDraft(
  account: AccountContext,
  kind: CaptureKind,
): Promise<string> {
  const target = createDraftTarget(account, kind);
  await appendImages(account, target, []);
  return target.draftId;
}

/** Creates one draft per file. A file that cannot be copied does not stop the others. */
export async function importBatch(
  account: AccountContext,
  kind: CaptureKind,
  files: SourceFile[],
): Promise<BatchResult> {
  const batchId = account.device.crypto.createUuid();
  const draftIds: string[] = [];
  let failureCode: FailureCode | null = null;
  for (const file of files.slice(0, MAX_BATCH_SIZE)) {
    const draftId = account.device.crypto.createUuid();
    try {
      await addFiles(account, { kind, batchId, draftId }, [file]);
      draftIds.push(draftId);
    } catch (error) {
      failureCode = getErrorCode(error);
    }
  }
  return { batchId, draftIds, skippedCount: files.length - draftIds.length, failureCode };
}

/**
 * Imports the files that other apps shared, and the result of a picker whose activity Android
 * destroyed. Neither says what it shows, so they start as receipts; Review can change the kind.
 * Resolves with null if there is nothing to import.
 */
export function importIncomingFiles(account: AccountContext): Promise<BatchResult | null> {
  const { sharing, picker } = account.device;
  return account.getMutex('incomingFiles').runExclusive(async () => {
    const files = [...(await sharing.getIncomingFiles()), ...(await picker.takePendingImages())];
    if (files.length === 0) return null;
    const result = await importBatch(account, 'receipt', files);
    sharing.clearIncomingFiles();
    return result;
  });
}
