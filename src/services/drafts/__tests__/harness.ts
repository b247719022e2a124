import { connectivityChanged } from '@/data/sync-slice';
import { createReceiptExtraction } from '@/testing/draft-fixtures';
import { createTestApp } from '@/testing/test-app';

import { addFiles, createDraftTarget } from '..';

export function createPhoto(name = 'photo', mimeType = 'image/jpeg') {
  return { uri: `file:///cache/${name}`, mimeType };
}

/** Adds draft helpers to a TestApp. `respond` handles requests by route; `POST /extract` succeeds. */
export function attachDraftHelpers(testApp) {
  const { account, server } = testApp;
  const respond = { 'POST /extract': () => createReceiptExtraction() };
  server.interceptor = (request, handle) => (respond[request.route] ?? handle)(request, handle);

  const waitForQueue = () => account.getMutex('draftQueue').runExclusive(() => undefined);
  return {
    ...testApp,
    respond,
    waitForQueue,
    getDraft: (id = 'draft') => account.database.get('drafts', id),
    setOnline: (isOnline) => account.store.dispatch(connectivityChanged(isOnline)),
    async addDraft(files = [createPhoto()], id = 'draft', stage = undefined) {
      await addFiles(account, createDraftTarget(account, 'receipt', id), files, stage);
      await waitForQueue();
    },
  };
}

const openAccounts = [];
afterEach(() => openAccounts.splice(0).forEach((account) => account.close()));

export async function createDraftApp(device = {}) {
  const testApp = await createTestApp({ device });
  openAccounts.push(testApp.account);
  return attachDraftHelpers(testApp);
}
