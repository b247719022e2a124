import { uniq } from 'es-toolkit';

import type { EntryLink } from '@/domain/records';

import type { BookEditor } from './editor';

/** Frees `id` and its partner, if it has one, for matching. */
export function unlinkEntry(editor: BookEditor, id: string): void {
  const link = editor.writer.get('bookEntries', id)?.link;
  if (!link) return;
  editor.update(link.partnerId, { link: null });
  editor.update(id, { link: null });
}

export function linkPair(
  editor: BookEditor,
  receiptId: string,
  alertId: string,
  status: EntryLink['status'],
): void {
  const entries = editor.writer.getCollection('bookEntries');
  if (!entries.has(receiptId) || !entries.has(alertId)) return;
  unlinkEntry(editor, receiptId);
  unlinkEntry(editor, alertId);
  editor.update(receiptId, { link: { partnerId: alertId, status } });
  editor.update(alertId, { link: { partnerId: receiptId, status } });
}

export function confirmPair(editor: BookEditor, receiptId: string, alertId: string): void {
  linkPair(editor, receiptId, alertId, 'confirmed');
}

/** Separates the two and keeps them from being matched or suggested again. */
export function rejectPair(editor: BookEditor, receiptId: string, alertId: string): void {
  const receipt = editor.writer.get('bookEntries', receiptId);
  if (!receipt) return;
  if (receipt.link?.partnerId === alertId) unlinkEntry(editor, receiptId);
  editor.update(receiptId, { rejectedIds: uniq([...receipt.rejectedIds, alertId]) });
}
