import { FAKE_GOOGLE_URL } from './stack';

type CellValue = string | number | boolean;

/** A row below the header, by column name. Dates are text; numbers stay numbers. */
export type SheetRecord = Record<string, CellValue>;

export interface SpreadsheetDump {
  id: string;
  title: string;
  url: string;
  tabs: Record<
    string,
    {
      sheetId: number;
      chartCount: number;
      formulaCount: number;
      rows: CellValue[][];
      records: SheetRecord[];
    }
  >;
}

export async function callFakeGoogle<Result = void>(
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(`${FAKE_GOOGLE_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Result);
}

/** One test login at fake Google. server/dev/fake_google/sheets/control.py defines the bodies. */
export class GoogleLogin {
  constructor(readonly email: string) {}

  private callLogin<Result = void>(method: string, path: string, body?: unknown): Promise<Result> {
    return callFakeGoogle(method, `/control/logins/${this.email}/${path}`, body);
  }

  /** The login's newest spreadsheet. */
  async getSpreadsheet(): Promise<SpreadsheetDump> {
    const [spreadsheet] = await this.callLogin<SpreadsheetDump[]>('GET', 'spreadsheets');
    if (!spreadsheet) throw new Error(`${this.email} has no spreadsheet.`);
    return spreadsheet;
  }

  /** Empty if the tab does not exist. Use it with `expect.poll`. */
  async getRecords(tab: string): Promise<SheetRecord[]> {
    return (await this.getSpreadsheet()).tabs[tab]?.records ?? [];
  }

  /** A spreadsheet that the user made outside the app. */
  createSpreadsheet(options: object = {}): Promise<SpreadsheetDump> {
    return this.callLogin('POST', 'spreadsheets', options);
  }

  /** Edits the newest spreadsheet as its user would; see user_edits.py. */
  async editSpreadsheet(
    edit: { kind: string; tab: string } & Record<string, unknown>,
  ): Promise<void> {
    const { id } = await this.getSpreadsheet();
    await callFakeGoogle('POST', `/control/spreadsheets/${id}/edits`, edit);
  }

  async deleteSpreadsheet(): Promise<void> {
    const { id } = await this.getSpreadsheet();
    await callFakeGoogle('DELETE', `/control/spreadsheets/${id}`);
  }

  /** See faults.py. */
  addFault(fault: { kind: string } & Record<string, unknown>): Promise<void> {
    return this.callLogin('POST', 'faults', fault);
  }

  clearFaults(): Promise<void> {
    return this.callLogin('DELETE', 'faults');
  }

  getCallCounts(): Promise<Record<string, number>> {
    return this.callLogin('GET', 'calls');
  }

  setExtractionMode(mode: 'real' | 'canned' | 'error'): Promise<void> {
    return this.callLogin('PUT', 'extraction', { mode });
  }

  revokeAccess(): Promise<void> {
    return this.callLogin('POST', 'revoke');
  }

  getMail(): Promise<{ subject: string }[]> {
    return this.callLogin('GET', 'mail');
  }
}
