import { difference, omit, partition } from 'es-toolkit';

import type { ApiErrorCode, Schemas, WriteRowsRequest } from '@/api';
import { SHEET_TARGETS, type SheetTarget } from '@/domain/records';

const PAGE_SIZE = 2000;
const FIRST_DATA_ROW = 2;
/** A row that lacks one of these is unreadable. */
const REQUIRED_FIELDS = ['date', 'total', 'amount', 'currency', 'type'];
/** How the server reads an empty cell, where that is not an empty string. */
const EMPTY_VALUES: Record<string, unknown> = {
  tax: null,
  paymentMethod: null,
  items: [],
  phones: [],
  emails: [],
  sourceIds: [],
  business: false,
  savedAt: '2030-01-01T00:00:00Z',
};

export interface FakeRow {
  id: string;
  values: Record<string, unknown>;
  mediaKeys: string[];
  /** The fields whose column was deleted, and that no write has filled since. */
  missingFields: string[];
}

type RecordResult = Schemas['RecordResult'];
type WriteRecord = WriteRowsRequest['records'][number];

function isReadable({ missingFields }: FakeRow): boolean {
  return !missingFields.some((field) => REQUIRED_FIELDS.includes(field));
}

/** The behaviour of /sheets/* as the app sees it, with each tab as an array of rows. */
export class FakeSpreadsheet {
  id = 'spreadsheet-1';
  tabs = Object.fromEntries(SHEET_TARGETS.map((target) => [target, [] as FakeRow[]])) as Record<
    SheetTarget,
    FakeRow[]
  >;
  /** Records that every write refuses, by id. */
  recordErrors = new Map<string, ApiErrorCode>();
  /** Reported by the next write. */
  recreatedTargets: SheetTarget[] = [];
  displacedIds: string[] = [];

  constructor(private readonly mediaKeys: Set<string>) {}

  getInfo(): Schemas['SpreadsheetInfo'] {
    return {
      spreadsheetId: this.id,
      title: 'Sliprow',
      url: `https://docs.google.com/spreadsheets/d/${this.id}/edit`,
      tabs: SHEET_TARGETS.map((target, sheetId) => ({ target, sheetId })),
      recreatedTargets: this.recreatedTargets.splice(0),
    };
  }

  writeRows(op: 'append' | 'update', request: WriteRowsRequest): Schemas['WriteResponse'] {
    const rows = this.tabs[request.target];
    const indexesById = new Map(rows.map(({ id }, index) => [id, index]));
    const results = request.records.map((record): RecordResult => {
      const index = indexesById.get(record.id) ?? rows.length;
      const code = this.findRecordError(record, op === 'update' && index === rows.length);
      if (code) return { id: record.id, row: null, error: { code, message: code } } as RecordResult;
      const writtenFields = [
        ...Object.keys(record.values),
        ...(record.mediaKeys ? ['imageLink'] : []),
      ];
      rows[index] = {
        id: record.id,
        values: { ...rows[index]?.values, ...record.values },
        mediaKeys: record.mediaKeys ?? rows[index]?.mediaKeys ?? [],
        missingFields: difference(rows[index]?.missingFields ?? [], writtenFields),
      };
      return { id: record.id, row: index + FIRST_DATA_ROW, error: null };
    });
    return this.createResponse(results);
  }

  clearRows({ target, ids }: Schemas['ClearRequest']): Schemas['WriteResponse'] {
    this.tabs[target] = this.tabs[target].filter((row) => !ids.includes(row.id));
    return this.createResponse(ids.map((id) => ({ id, row: null, error: null })));
  }

  readRows({ target, cursor }: Schemas['ReadRequest']): object {
    const rows = this.tabs[target];
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const pageRows = rows
      .slice(startIndex, endIndex)
      .map((row, index) => ({ ...row, row: startIndex + index + FIRST_DATA_ROW }));
    const [readableRows, unreadableRows] = partition(pageRows, isReadable);
    return {
      target,
      spreadsheetId: this.id,
      records: readableRows.map((row) => omit(row, ['missingFields'])),
      unreadableRows: unreadableRows.map(({ row }) => row),
      unreadableIds: unreadableRows.map(({ id }) => id),
      incompleteRows: pageRows
        .filter(({ missingFields }) => missingFields.length > 0)
        .map(({ id, missingFields }) => ({ id, fields: missingFields })),
      nextCursor: endIndex < rows.length ? String(endIndex) : null,
    };
  }

  deleteColumn(target: SheetTarget, field: string): void {
    for (const row of this.tabs[target]) {
      if (field === 'imageLink') row.mediaKeys = [];
      else row.values[field] = field in EMPTY_VALUES ? EMPTY_VALUES[field] : '';
      row.missingFields.push(field);
    }
  }

  private findRecordError(record: WriteRecord, isRowMissing: boolean): ApiErrorCode | undefined {
    if (record.mediaKeys?.some((key) => !this.mediaKeys.has(key))) return 'media_not_found';
    return isRowMissing ? 'row_not_found' : this.recordErrors.get(record.id);
  }

  private createResponse(results: RecordResult[]): Schemas['WriteResponse'] {
    return {
      row: results[0]?.row ?? null,
      sheetId: 0,
      results,
      recreatedTargets: this.recreatedTargets.splice(0),
      displacedIds: this.displacedIds.splice(0),
    };
  }
}
