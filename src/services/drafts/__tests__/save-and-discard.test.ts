import { flushOutbox } from '@/services/outbox';
import { RECEIPT_DATA } from '@/testing/capture-fixtures';
import { createField, createReceiptExtraction } from '@/testing/draft-fixtures';
import { refuse } from '@/testing/fake-server';

import { confirmCrop, discardDraft, removeDraftImages, saveDraft, saveReadyDrafts } from '..';
import { createDraftApp, createPhoto } from './harness';

const CONTENT = { kind: 'receipt', data: RECEIPT_DATA };

describe('saveDraft', () => {
  it('reuses the upload that the extraction made', async () => {
    const { account, server, addDraft } = await createDraftApp();
    await addDraft();

    await saveDraft(account, 'draft', CONTENT);
    await flushOutbox(account);

    expect(server.listRequests('POST /media')).toHaveLength(1);
  });

  it('uploads a photo cropped and saved offline after the system emptied the cache', async () => {
    const { account, server, addDraft, setOnline } = await createDraftApp();
    setOnline(false);
    await addDraft([createPhoto()], 'draft', 'awaitingCrop');
    const region = { left: 0, top: 0, right: 1, bottom: 0.5 };
    await confirmCrop(account, 'draft', { rotation: 0, region });
    await saveDraft(account, 'draft', CONTENT);

    account.device.files.save = () => Promise.reject(new Error('The cache file does not exist'));
    setOnline(true);
    await flushOutbox(account);

    expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ mediaKeys: ['media-1'] }]);
  });

  it('saves once when called twice', async () => {
    const { account, addDraft } = await createDraftApp();
    await addDraft();

    await Promise.all([saveDraft(account, 'draft', CONTENT), saveDraft(account, 'draft', CONTENT)]);

    expect(account.database.list('captures')).toHaveLength(1);
  });

  it('does not bring the draft back when its extraction ends after the save', async () => {
    const { account, respond, addDraft, getDraft } = await createDraftApp();
    respond['POST /extract'] = async () => {
      await saveDraft(account, 'draft', CONTENT);
      return createReceiptExtraction();
    };

    await addDraft();

    expect(getDraft()).toBeUndefined();
  });

  it('leaves out a file that the server rejected', async () => {
    const { account, respond, addDraft } = await createDraftApp();
    respond['POST /media'] = () => refuse('not_an_image');
    await addDraft();

    await saveDraft(account, 'draft', CONTENT);

    expect(account.database.get('captures', 'draft').images).toEqual([]);
  });

  it('rejects instead of saving the original of an image whose crop failed', async () => {
    const { account, addDraft, getDraft, waitForQueue } = await createDraftApp();
    account.device.images.transform = () => Promise.reject(new Error('Out of memory'));
    await addDraft([createPhoto()], 'draft', 'awaitingCrop');
    const region = { left: 0, top: 0, right: 1, bottom: 0.5 };
    await confirmCrop(account, 'draft', { rotation: 0, region });
    await waitForQueue();

    await expect(saveDraft(account, 'draft', CONTENT)).rejects.toMatchObject({
      code: 'crop_failed',
    });
    expect(getDraft()).toBeDefined();
  });

  it('keeps the draft when the disk is full', async () => {
    const { account, phone, addDraft, getDraft } = await createDraftApp();
    await addDraft();
    phone.isDiskFull = true;

    await expect(saveDraft(account, 'draft', CONTENT)).rejects.toThrow();
    expect(getDraft()).toBeDefined();
  });
});

describe('saveReadyDrafts', () => {
  it('leaves a flagged draft for review', async () => {
    const { account, respond, addDraft } = await createDraftApp();
    await addDraft([createPhoto('sharp')], 'sharp');
    respond['POST /extract'] = () => createReceiptExtraction({ total: createField('9.00', 0.4) });
    await addDraft([createPhoto('blurred')], 'blurred');

    await saveReadyDrafts(account, ['sharp', 'blurred']);

    expect(account.database.list('drafts').map(({ id }) => id)).toEqual(['blurred']);
  });

  it('saves one of two photos of the same purchase', async () => {
    const { account, addDraft } = await createDraftApp();
    await addDraft([createPhoto('first')], 'first');
    await addDraft([createPhoto('second')], 'second');

    expect(await saveReadyDrafts(account, ['first', 'second'])).toBe(1);
  });
});

describe('discardDraft', () => {
  it('deletes the draft and its file while offline', async () => {
    const { account, phone, addDraft, getDraft, setOnline } = await createDraftApp();
    await addDraft();
    setOnline(false);

    await discardDraft(account, 'draft');

    expect(getDraft()).toBeUndefined();
    expect(phone.files.size).toBe(0);
  });

  it('deletes the uploaded image once the connection returns', async () => {
    const { account, server, addDraft, setOnline } = await createDraftApp();
    await addDraft();
    setOnline(false);
    await discardDraft(account, 'draft');

    setOnline(true);
    await flushOutbox(account);

    expect(server.mediaKeys.size).toBe(0);
  });

  it('deletes an image whose upload ends after the discard', async () => {
    const { account, server, respond, addDraft } = await createDraftApp();
    respond['POST /media'] = async (_request, handle) => {
      await discardDraft(account, 'draft');
      return handle();
    };

    await addDraft();
    await flushOutbox(account);

    expect(server.mediaKeys.size).toBe(0);
  });
});

describe('removeDraftImages', () => {
  it('reads the remaining image again', async () => {
    const { account, server, addDraft, waitForQueue } = await createDraftApp();
    await addDraft([createPhoto('top'), createPhoto('bottom')]);

    await removeDraftImages(account, 'draft', ({ mediaKey }) => mediaKey === 'media-1');
    await waitForQueue();

    expect(server.listRequests('POST /extract').at(-1).body).toMatchObject({
      key: 'media-2',
      additionalKeys: [],
    });
  });
});
