import type { PhoneContact } from '@/device/device';

/** Shortly after the dates that are printed on the receipts in dev/samples/. */
export const SAMPLE_TIME = new Date('2027-01-11T15:30:00Z');

/** A freelancer's invented records from before SAMPLE_TIME, as spreadsheet rows by tab name. */
// prettier-ignore
export const SAMPLE_TABS = {
  Receipts: [
    ['CaptureId', 'Date', 'Merchant', 'Total', 'Currency', 'Tax', 'Payment', 'Items', 'ImageLink', 'SavedAt'],
    ['5a3e9d10-0000-4000-8000-000000000001', '2026-12-14', 'Atlas Clothing', 146.32, 'USD', 11.62, 'Card', '1 × Rain Jacket = 134.70', '', '2026-12-14 18:30:00'],
    ['5a3e9d10-0000-4000-8000-000000000002', '2026-12-21', 'Alder & Finch Stationery and Print Services', 128.45, 'USD', 10.21, 'Card', '2 × Brochure Box = 118.24', '', '2026-12-21 10:05:00'],
    ['5a3e9d10-0000-4000-8000-000000000003', '2027-01-04', 'Kite Books', 27.5, 'USD', 2.18, 'Card', '1 × Field Guide = 25.32', '', '2027-01-04 12:20:00'],
    ['5a3e9d10-0000-4000-8000-000000000004', '2027-01-06', 'Osteria Pizza Co', 40, 'USD', 3.18, 'Card', '2 × Margherita = 36.82', '', '2027-01-06 20:40:00'],
    ['5a3e9d10-0000-4000-8000-000000000005', '2027-01-09', 'Greenway Market', 62.47, 'USD', 1.92, 'Card', '', '', '2027-01-09 12:15:00'],
    ['5a3e9d10-0000-4000-8000-000000000006', '2027-01-10', 'Northside Fuel', 41.06, 'USD', '', 'Card', '1 × Unleaded = 41.06', '', '2027-01-10 12:12:00'],
  ],
  BusinessCards: [
    ['CaptureId', 'Name', 'Company', 'Title', 'Phones', 'Emails', 'Address', 'Website', 'ImageLink', 'SavedAt'],
    ['5a3e9d10-0000-4000-8000-000000000007', 'Priya Raman', 'Tidewater Legal', 'Partner', '+14155550172', 'priya@tidewater.example', '', 'tidewater.example', '', '2027-01-07 16:00:00'],
  ],
};

export const SAMPLE_CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Ana Silva', phones: ['+44 20 7946 0018'], emails: [] },
  { id: '2', name: 'Ben Ito', phones: ['+1 415 555 0103'], emails: ['ben@example.com'] },
  { id: '3', name: 'Chloé Martin', phones: ['+1 415 555 0147'], emails: ['chloe@example.com'] },
];
