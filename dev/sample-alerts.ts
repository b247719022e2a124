import type { InboxMessage } from '@/device/device';

/** Varies the everyday amounts from month to month, newest first. */
const MONTH_FACTORS = [1, 1.24, 0.96, 1.08, 0.82, 0.91];

/** Day of the month, merchant and amount. */
const CARD_PURCHASES: [number, string, number][] = [
  [2, 'Greenway Market', 86.12],
  [3, 'City Transit', 33],
  [4, 'Kite Books', 27.5],
  [5, 'Tidewater Electric', 74.3],
  [6, 'Osteria Pizza Co', 46.8],
  [7, 'Elm Street Pharmacy', 14.95],
  [9, 'Greenway Market', 62.47],
  [10, 'Northside Fuel', 41.06],
  [11, 'Fernhill Coffee', 5.75],
  [14, 'Atlas Clothing', 118],
  [17, 'Greenway Market', 104.33],
  [19, 'Lantern Sushi', 58.2],
  [22, 'Riverside Cinema', 31],
  [24, 'Greenway Market', 91.8],
  [27, 'Northside Fuel', 44.72],
];

const OTHER_ALERTS: [number, string][] = [
  [1, '$3,250.00 was credited to your account ending 7001 from Northlight Architects.'],
  [4, '$60.00 was withdrawn at an ATM with your card ending 4410.'],
  [9, 'A refund of $12.50 from Kite Books was posted to your card ending 4410.'],
];

/** Six months of a household's invented bank alerts up to `now`, oldest first. */
export function createSampleAlerts(now: Date): InboxMessage[] {
  return MONTH_FACTORS.flatMap((factor, monthOffset) =>
    [
      ...CARD_PURCHASES.map(([day, merchant, amount]): [number, string] => [
        day,
        `Your card ending 4410 was charged $${(amount * factor).toFixed(2)} at ${merchant}.`,
      ]),
      ...OTHER_ALERTS,
    ].map(([day, body]) => ({
      sender: 'HARBORBANK',
      body,
      receivedAt: new Date(now.getFullYear(), now.getMonth() - monthOffset, day, 12, day).getTime(),
    })),
  )
    .filter(({ receivedAt }) => receivedAt <= now.getTime())
    .sort((first, second) => first.receivedAt - second.receivedAt)
    .map((message, index) => ({ ...message, rowId: index + 1 }));
}
