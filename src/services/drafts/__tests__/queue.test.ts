import { selectReadingPause } from '@/data/drafts-slice';
import { createReceiptExtraction } from '@/testing/draft-fixtures';
import { refuse } from '@/testing/fake-server';
import { restartTestApp } from '@/testing/test-app';

import { changeDraftKind, importBatch, openDraft, resumeDrafts, storeEdits } from '..';
import { attachDraftHelpers, createDraftApp, createPhoto } from './harness';

afterEach(() => jest.useRealTimers());

describe('reading', () => {
  it('reads several photos of one draft in one request', async () => {
    const { server, addDraft } = await createDraftApp();

    await addDraft([createPhoto('top'), createPhoto('bottom')]);

    expect(server.listRequests('POST /extract').map(({ body }) => body)).toEqual([
      { key: 'media-1', additionalKeys: ['media-2'], kind: 'receipt', region: 'US' },
    ]);
  });

  it('keeps what the user typed during the extraction', async () => {
    const { account, respond, addDraft, getDraft } = await createDraftApp();
    respond['POST /extract'] = async () => {
      await storeEdits(account, 'draft', { total: '20' });
      return createReceiptExtraction();
    };

    await addDraft();

    expect(getDraft().edits).toEqual({ total: '20' });
  });

  it('reads again when the kind changes during the extraction', async () => {
    const { account, respond, addDraft, getDraft } = await createDraftApp();
    respond['POST /extract'] = async ({ body }) => {
      if (body.kind === 'receipt') await changeDraftKind(account, 'draft', 'card');
      return { kind: body.kind, fields: {} };
    };

    await addDraft();

    expect(getDraft().extraction.kind).toBe('card');
  });

  it('reads the open draft first', async () => {
    const { account, addDraft, getDraft, setOnline } = await createDraftApp();
    setOnline(false);
    await addDraft([createPhoto('older')], 'older');
    await addDraft([createPhoto('open')], 'open');
    await openDraft(account, 'open');

    setOnline(true);
    await resumeDrafts(account);

    expect(getDraft('open').images[0].mediaKey).toBe('media-1');
  });

  it('uploads again when the earlier upload has expired', async () => {
    const { account, respond, addDraft, getDraft } = await createDraftApp();
    respond['POST /extract'] = () => refuse('unreachable');
    await addDraft();
    respond['POST /extract'] = ({ body }) =>
      body.key === 'media-1' ? refuse('media_not_found') : createReceiptExtraction();

    await resumeDrafts(account);

    expect(getDraft()).toMatchObject({ status: 'draft', error: null });
  });
});

describe('failures', () => {
  it.each(['timeout', 'extraction_timeout', 'internal_error', 'media_not_found'])(
    'keeps the draft, unread, after %s',
    async (code) => {
      const { respond, addDraft, getDraft } = await createDraftApp();
      respond['POST /extract'] = () => refuse(code);

      await addDraft();

      expect(getDraft()).toMatchObject({ status: 'draft', error: code, extraction: null });
    },
  );

  it('goes on to the next draft after a rejected file', async () => {
    const { account, server, respond, getDraft, waitForQueue } = await createDraftApp();
    respond['POST /media'] = (_request, handle) =>
      server.listRequests('POST /media').length === 1 ? refuse('not_an_image') : handle();

    const { draftIds } = await importBatch(account, 'receipt', [
      createPhoto('a'),
      createPhoto('b'),
    ]);
    await waitForQueue();

    expect(draftIds.map((id) => getDraft(id).error)).toEqual(['not_an_image', null]);
  });
});

describe('pauses', () => {
  it('converts but sends nothing while offline', async () => {
    const { server, addDraft, getDraft, setOnline } = await createDraftApp();
    setOnline(false);

    await addDraft();

    expect(getDraft()).toMatchObject({ status: 'extracting', images: [{ stage: 'converted' }] });
    expect(server.listRequests('POST /media')).toEqual([]);
  });

  it('reads an offline draft after a restart, with its typed text', async () => {
    const firstRun = await createDraftApp();
    firstRun.setOnline(false);
    await firstRun.addDraft();
    await storeEdits(firstRun.account, 'draft', { merchant: 'Typed' });

    const { account, getDraft } = attachDraftHelpers(await restartTestApp(firstRun));
    await resumeDrafts(account);

    expect(getDraft()).toMatchObject({
      edits: { merchant: 'Typed' },
      extraction: { kind: 'receipt' },
    });
  });

  it.each([
    ['unreachable', 'offline'],
    ['extraction_busy', 'busy'],
    ['unauthenticated', 'signInExpired'],
  ])('pauses after %s without failing the draft', async (code, expectedPause) => {
    const { account, respond, addDraft, getDraft } = await createDraftApp();
    respond['POST /extract'] = () => refuse(code);

    await addDraft();

    expect(selectReadingPause(account.store.getState())).toBe(expectedPause);
    expect(getDraft()).toMatchObject({ status: 'extracting', error: null });
  });

  it('asks a busy server once for a whole batch', async () => {
    const { account, server, respond, waitForQueue } = await createDraftApp();
    respond['POST /extract'] = () => refuse('extraction_busy', 5000);

    await importBatch(
      account,
      'receipt',
      ['a', 'b', 'c'].map((name) => createPhoto(name)),
    );
    await waitForQueue();

    expect(server.listRequests('POST /extract')).toHaveLength(1);
  });

  it('resumes after the wait that a busy server asks for', async () => {
    jest.useFakeTimers();
    const { respond, addDraft, getDraft, waitForQueue } = await createDraftApp();
    respond['POST /extract'] = () => refuse('extraction_busy', 5000);
    await addDraft();
    respond['POST /extract'] = () => createReceiptExtraction();

    await jest.advanceTimersByTimeAsync(5000);
    await waitForQueue();

    expect(getDraft().status).toBe('draft');
  });
});
