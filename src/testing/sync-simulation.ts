import { attempt, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import type { ApiErrorCode } from '@/api';
import { outboxResumed } from '@/data/sync-slice';
import { deleteCapture, purgeDeletedCaptures } from '@/services/captures';
import { flushOutbox, retryFailedJobs, skipBackoff } from '@/services/outbox';
import { refreshFromSpreadsheet } from '@/services/refresh';

import { createLocalImage, saveReceipt } from './capture-fixtures';
import { refuse } from './fake-server';
import { createTestApp, restartTestApp, type TestApp } from './test-app';

const FAULT_CODES: ApiErrorCode[] = [
  'timeout',
  'unreachable',
  'google_quota_exceeded',
  'google_unavailable',
  'internal_error',
];

/** `pick` chooses among the receipts that exist when the operation runs. */
const userOperation = fc.record({
  type: fc.constantFrom('save', 'save', 'edit', 'edit', 'delete'),
  pick: fc.nat(),
});

export const syncOperation = fc.oneof(
  { weight: 5, arbitrary: userOperation },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('flush'),
      /** The number of requests that succeed before the fault. */
      faultIndex: fc.nat(3),
      fault: fc.option(fc.constantFrom(...FAULT_CODES), { freq: 3 }),
      /** When the server applies the request that the phone sees fail. */
      applied: fc.constantFrom('never', 'beforeFailure', 'afterFailure'),
      /** What the user does while that request is in flight. */
      concurrent: fc.option(userOperation),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('restart', 'refresh', 'sortSheet', 'editSheet'),
      pick: fc.nat(),
    }),
  },
);

type Operation = typeof syncOperation extends fc.Arbitrary<infer Value> ? Value : never;
type FlushOperation = Extract<Operation, { type: 'flush' }>;

interface FinalState {
  receiptRows: object[];
  transactionIds: string[];
  jobCount: number;
  reportedErrors: unknown[];
}

export interface SimulationResult {
  actual: FinalState;
  expected: FinalState;
}

/** Drives the real services, and keeps a model of what the Receipts tab must end up holding. */
class SyncSimulation {
  /** The user edits totals in the app and merchants in the sheet, so neither may undo the other. */
  private readonly expectedRows = new Map<string, { total: string; merchant: string }>();
  private valueCount = 0;

  constructor(private testApp: TestApp) {}

  async apply(operation: Operation): Promise<void> {
    if (operation.type === 'flush') return this.flush(operation);
    const { account, server } = this.testApp;
    const id = [...this.expectedRows.keys()][operation.pick % this.expectedRows.size];
    if (operation.type === 'save') await this.save();
    else if (operation.type === 'restart') this.testApp = await restartTestApp(this.testApp);
    else if (operation.type === 'refresh') await refreshFromSpreadsheet(account);
    else if (operation.type === 'sortSheet') server.spreadsheet.tabs.Receipts.reverse();
    else if (id && operation.type === 'edit') await this.edit(id);
    else if (id && operation.type === 'delete') await this.delete(id);
    else if (id && operation.type === 'editSheet') this.editSheet(id);
  }

  /** Drains the outbox and returns the final state beside the model's. */
  async finish(): Promise<SimulationResult> {
    const { account, server, phone } = this.testApp;
    await this.resume();
    await flushOutbox(account);
    const { Receipts, Transactions } = server.spreadsheet.tabs;
    const expectedIds = [...this.expectedRows.keys()].sort();
    const actual = {
      receiptRows: sortBy(Receipts, ['id']).map(({ id, values, mediaKeys }) => ({
        id,
        total: values.total,
        merchant: values.merchant,
        hasImage: mediaKeys.some((key) => server.mediaKeys.has(key)),
      })),
      transactionIds: Transactions.map(({ id }) => id).sort(),
      jobCount: account.database.list('jobs').length,
      reportedErrors: phone.reportedErrors,
    };
    const expected = {
      receiptRows: expectedIds.map((id) => ({ id, ...this.expectedRows.get(id), hasImage: true })),
      transactionIds: expectedIds,
      jobCount: 0,
      reportedErrors: [],
    };
    account.close();
    return { actual, expected };
  }

  private createValue(): string {
    this.valueCount += 1;
    return `${this.valueCount}.00`;
  }

  private async save(): Promise<void> {
    const { account } = this.testApp;
    const total = this.createValue();
    const row = { total, merchant: `Shop ${total}` };
    await saveReceipt(account, `receipt-${total}`, row, [await createLocalImage(account)]);
    this.expectedRows.set(`receipt-${total}`, row);
  }

  private async edit(id: string): Promise<void> {
    const { account } = this.testApp;
    const total = this.createValue();
    await saveReceipt(account, id, { ...account.database.get('captures', id)?.data, total });
    Object.assign(this.expectedRows.get(id) ?? {}, { total });
  }

  private async delete(id: string): Promise<void> {
    await deleteCapture(this.testApp.account, id);
    await purgeDeletedCaptures(this.testApp.account, Infinity);
    this.expectedRows.delete(id);
  }

  private editSheet(id: string): void {
    const { Receipts } = this.testApp.server.spreadsheet.tabs;
    const row = Receipts.find((candidate) => candidate.id === id);
    if (!row) return;
    const merchant = `Retyped ${this.createValue()}`;
    row.values.merchant = merchant;
    Object.assign(this.expectedRows.get(id) ?? {}, { merchant });
  }

  private async resume(): Promise<void> {
    const { account } = this.testApp;
    account.store.dispatch(outboxResumed(['unreachable', 'quota']));
    await skipBackoff(account);
    await retryFailedJobs(account);
  }

  private async flush({ faultIndex, fault, applied, concurrent }: FlushOperation): Promise<void> {
    const { account, server } = this.testApp;
    let requestIndex = 0;
    let lateWrite: (() => unknown) | null = null;
    function applyLateWrite(): void {
      // Nobody receives the outcome, even if it is a refusal.
      if (lateWrite) attempt(lateWrite);
      lateWrite = null;
    }
    server.interceptor = async (_request, handle) => {
      // The server's lock and fence order a late write before the next request.
      applyLateWrite();
      requestIndex += 1;
      if (requestIndex - 1 !== faultIndex) return handle();
      if (concurrent) await this.apply(concurrent);
      if (!fault) return handle();
      if (applied === 'beforeFailure') handle();
      if (applied === 'afterFailure') lateWrite = handle;
      return refuse(fault);
    };
    await this.resume();
    await flushOutbox(account);
    applyLateWrite();
    server.interceptor = null;
  }
}

export async function simulateSync(operations: Operation[]): Promise<SimulationResult> {
  const simulation = new SyncSimulation(await createTestApp());
  for (const operation of operations) await simulation.apply(operation);
  return simulation.finish();
}
