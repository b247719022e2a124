import { describeStatus } from '../describe-status';

const NO_JOBS = {
  Receipts: 0,
  BusinessCards: 0,
  Messages: 0,
  Contacts: 0,
  Transactions: 0,
  total: 0,
};
const THREE_JOBS = { ...NO_JOBS, Receipts: 2, Messages: 1, total: 3 };

function getStatus(summary, blocker = null, missingRowCount = 0) {
  const fullSummary = { waiting: NO_JOBS, failed: NO_JOBS, nextRetryAt: null, ...summary };
  return describeStatus(fullSummary, blocker, missingRowCount, () => '10:05');
}

it('reports an empty outbox as up to date, even offline', () => {
  expect(getStatus({}, 'offline').title).toBe('Everything is in your spreadsheet');
});

it('does not report a lost spreadsheet as up to date', () => {
  expect(getStatus({}, 'accessLost').title).toBe('Syncing is paused');
});

it('does not report captures without a row as in the spreadsheet', () => {
  expect(getStatus({}, null, 2).detail).toMatch(/^2 captures have no row/);
});

it('says what waits and why', () => {
  expect(getStatus({ waiting: THREE_JOBS }, 'signInExpired')).toMatchObject({
    title: '3 items waiting',
    detail: '2 receipts, 1 message. Waiting for you to sign in again.',
  });
});

it('gives the time of the next attempt', () => {
  expect(getStatus({ waiting: THREE_JOBS, nextRetryAt: 1 }).detail).toContain('Next try: 10:05');
});

it('offers a retry for failed items', () => {
  expect(getStatus({ failed: THREE_JOBS })).toMatchObject({
    tone: 'error',
    retryLabel: 'Retry all',
  });
});
