import type { CaptureImage, CardData, ReceiptData } from '@/domain/records';
import { saveCapture } from '@/services/captures';
import type { AccountContext } from '@/services/context';
import { createImageFileName } from '@/services/images';

export const RECEIPT_DATA: ReceiptData = {
  merchant: 'Corner Cafe',
  date: '2027-01-05',
  total: '18.40',
  currency: 'USD',
  tax: '1.40',
  paymentMethod: 'card',
  items: [{ name: 'Lunch', qty: 1, amount: '17.00' }],
};

export const CARD_DATA: CardData = {
  fullName: 'Mina Park',
  company: 'Park Studio',
  title: 'Architect',
  phones: ['+442079460018'],
  emails: ['mina@example.com'],
  address: '1 High Street, London',
  website: 'example.com',
};

/** An image in the documents directory that has not been uploaded. */
export async function createLocalImage(account: AccountContext): Promise<CaptureImage> {
  const fileName = createImageFileName(account, 'jpg');
  await account.device.files.save('file:///cache/photo.jpg', fileName);
  return { fileName, mediaKey: null, mimeType: 'image/jpeg', hash: null };
}

/** Saves a new receipt, or edits the one with this id. */
export function saveReceipt(
  account: AccountContext,
  id: string,
  data: Partial<ReceiptData> = {},
  images: CaptureImage[] = [],
): Promise<void> {
  return saveCapture(account, { id, kind: 'receipt', data: { ...RECEIPT_DATA, ...data }, images });
}

export function saveCard(
  account: AccountContext,
  id: string,
  data: Partial<CardData> = {},
  images: CaptureImage[] = [],
): Promise<void> {
  return saveCapture(account, { id, kind: 'card', data: { ...CARD_DATA, ...data }, images });
}
