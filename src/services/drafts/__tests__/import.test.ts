import { flushOutbox } from '@/services/outbox';
import { RECEIPT_DATA } from '@/testing/capture-fixtures';

import {
  confirmCrop,
  importBatch,
  importIncomingFiles,
  openDraft,
  retryDraft,
  saveDraft,
} from '..';
import { createDraftApp, createPhoto } from './harness';

function createPhotos(count) {
  return Array.from({ length: count }, (_, index) => createPhoto(`photo-${index}`));
}

describe('importing', () => {
  it('makes 25 drafts of 25 photos, converting one at a time', async () => {
    const { account, waitForQueue } = await createDraftApp();
    const { transform } = account.device.images;
    let runningCount = 0;
    let maxRunningCount = 0;
    account.device.images.transform = async (...args) => {
      maxRunningCount = Math.max(maxRunningCount, ++runningCount);
      await new Promise(setImmediate);
      runningCount -= 1;
      return transform(...args);
    };

    await importBatch(account, 'receipt', createPhotos(25));
    await waitForQueue();

    expect(account.database.list('drafts').filter((draft) => draft.extraction)).toHaveLength(25);
    expect(maxRunningCount).toBe(1);
  });

  it('counts the files past the batch limit as skipped', async () => {
    const { account } = await createDraftApp();

    expect(await importBatch(account, 'receipt', createPhotos(52))).toMatchObject({
      skippedCount: 2,
    });
  });

  it('writes no row before the user saves', async () => {
    const { account, server, addDraft } = await createDraftApp();

    await addDraft();
    await flushOutbox(account);

    expect(server.listRequests('POST /sheets/append')).toEqual([]);
  });

  it('rejects on a full disk and leaves no draft', async () => {
    const { phone, addDraft, getDraft } = await createDraftApp();
    phone.isDiskFull = true;

    await expect(addDraft()).rejects.toMatchObject({ name: 'StorageError' });
    expect(getDraft()).toBeUndefined();
  });

  it('reports an unreadable source file when the disk has space', async () => {
    const { account, addDraft } = await createDraftApp();
    account.device.files.save = () => Promise.reject(new Error('Permission denied'));

    await expect(addDraft()).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('imports a shared file once, even when asked twice at the same time', async () => {
    const { account } = await createDraftApp();
    let incomingFiles = [createPhoto()];
    account.device.sharing.getIncomingFiles = async () => incomingFiles;
    account.device.sharing.clearIncomingFiles = () => (incomingFiles = []);

    await Promise.all([importIncomingFiles(account), importIncomingFiles(account)]);

    expect(account.database.list('drafts')).toHaveLength(1);
  });

  it('recovers the result of a picker whose activity was destroyed', async () => {
    const { account } = await createDraftApp();
    account.device.picker.takePendingImages = async () => createPhotos(2);

    expect((await importIncomingFiles(account)).draftIds).toHaveLength(2);
  });

  it('replaces a PDF with the image that the server made of it', async () => {
    const { phone, addDraft, getDraft } = await createDraftApp();

    await addDraft([createPhoto('invoice', 'application/pdf')]);

    expect(getDraft().images).toMatchObject([{ mimeType: 'image/jpeg', mediaKey: 'media-1' }]);
    expect([...phone.files.values()]).toEqual(['https://api.sliprow.test/media/media-1']);
  });
});

describe('conversion', () => {
  const TOP_HALF = { rotation: 90, region: { left: 0, top: 0, right: 1, bottom: 0.5 } };

  function breakConversion(account) {
    return jest
      .spyOn(account.device.images, 'transform')
      .mockRejectedValue(new Error('no decoder'));
  }

  it('keeps only the converted file', async () => {
    const { phone, addDraft, getDraft } = await createDraftApp();

    await addDraft();

    expect([...phone.files.keys()]).toEqual([getDraft().images[0].fileName]);
  });

  it('uploads nothing while the photo awaits its crop', async () => {
    const { server, addDraft } = await createDraftApp();

    await addDraft([createPhoto()], 'draft', 'awaitingCrop');

    expect(server.mediaKeys.size).toBe(0);
  });

  it('crops in pixels of the rotated image', async () => {
    const { account, addDraft, waitForQueue } = await createDraftApp();
    const transform = jest.spyOn(account.device.images, 'transform');
    await addDraft([createPhoto()], 'draft', 'awaitingCrop');

    await confirmCrop(account, 'draft', TOP_HALF);
    await waitForQueue();

    expect(transform.mock.calls[0][1]).toMatchObject({
      rotation: 90,
      crop: { x: 0, y: 0, width: 1600, height: 600 },
    });
  });

  it('reads a photo that was left on Crop once its draft is opened', async () => {
    const { account, addDraft, getDraft, waitForQueue } = await createDraftApp();
    await addDraft([createPhoto()], 'draft', 'awaitingCrop');

    await openDraft(account, 'draft');
    await waitForQueue();

    expect(getDraft().extraction).not.toBeNull();
  });

  it('keeps the original of a failed conversion', async () => {
    const { account, phone, addDraft, getDraft } = await createDraftApp();
    breakConversion(account);

    await addDraft([createPhoto('original.heic', 'image/heic')]);

    expect(getDraft().error).toBe('conversion_failed');
    expect([...phone.files.values()]).toEqual(['file:///cache/original.heic']);
  });

  it('leaves the conversion to the server when the retry fails too', async () => {
    const { account, addDraft, getDraft, waitForQueue } = await createDraftApp();
    breakConversion(account);
    await addDraft([createPhoto('original.heic', 'image/heic')]);

    await retryDraft(account, 'draft');
    await waitForQueue();

    expect(getDraft()).toMatchObject({ error: null, images: [{ stage: 'converted' }] });
  });

  it('does not send a cropped photo whole to be read when its conversion keeps failing', async () => {
    const { account, server, addDraft, waitForQueue } = await createDraftApp();
    breakConversion(account);
    await addDraft([createPhoto()], 'draft', 'awaitingCrop');
    await confirmCrop(account, 'draft', TOP_HALF);
    await waitForQueue();

    await retryDraft(account, 'draft');
    await waitForQueue();

    expect(server.mediaKeys.size).toBe(0);
  });

  it('saves a draft with its original when the conversion failed', async () => {
    const { account, addDraft } = await createDraftApp();
    breakConversion(account);
    await addDraft([createPhoto('original.heic', 'image/heic')]);

    await saveDraft(account, 'draft', { kind: 'receipt', data: RECEIPT_DATA });

    expect(account.database.get('captures', 'draft').images).toMatchObject([
      { mimeType: 'image/heic' },
    ]);
  });
});
