import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { SheetTarget } from '@/domain/records';

import { ApiError } from './api-error';
import { sendRequest, sendUpload } from './http';
import type { RowPages, Schemas, WriteRowsRequest } from './types';

const EXTRACTION_TIMEOUT_MS = 30_000;

/** The calls of a signed-in account. Each rejects with an ApiError. */
export interface AccountApi {
  getToken(): string;
  setToken(token: string): void;
  renewSession(): Promise<Schemas['SessionToken']>;
  deleteAccount(clearRows: boolean): Promise<Schemas['AccountDeletion']>;
  uploadMedia(file: Blob): Promise<Schemas['UploadedMedia']>;
  deleteMedia(key: string): Promise<void>;
  getMediaDownload(key: string): { url: string; headers: Record<string, string> };
  extractFields(request: Schemas['ExtractionRequest']): Promise<ExtractResponse>;
  createSpreadsheet(timeZone: string): Promise<Schemas['SpreadsheetInfo']>;
  /** Links the spreadsheet behind `link`, or checks the linked one if it is omitted. */
  checkSpreadsheet(link?: string): Promise<Schemas['SpreadsheetInfo']>;
  appendRows(request: WriteRowsRequest): Promise<Schemas['WriteResponse']>;
  updateRows(request: WriteRowsRequest): Promise<Schemas['WriteResponse']>;
  clearRows(request: Schemas['ClearRequest']): Promise<Schemas['WriteResponse']>;
  readRows<Target extends SheetTarget>(
    target: Target,
    cursor: string | null,
  ): Promise<RowPages[Target]>;
  createExport(request: Schemas['CreateExportRequest']): Promise<Schemas['ExportInfo']>;
  getExport(exportId: string): Promise<Schemas['ExportInfo']>;
}

type ExtractResponse = Schemas['ReceiptExtraction'] | Schemas['CardExtraction'];

export interface AccountApiOptions {
  token: string;
  /** Cancels the running calls and rejects later ones. */
  signal: AbortSignal;
  /** Sees every failure before its caller does. */
  onError(error: ApiError): void;
}

export function createAccountApi(http: AxiosInstance, options: AccountApiOptions): AccountApi {
  const { signal, onError } = options;
  let token = options.token;

  function getHeaders(): Record<string, string> {
    return { Authorization: `Bearer ${token}` };
  }

  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sendCall = config.data instanceof FormData ? sendUpload : sendRequest;
    try {
      return await sendCall<Body>(http, { ...config, headers: getHeaders(), signal });
    } catch (error) {
      if (error instanceof ApiError && !signal.aborted) onError(error);
      throw error;
    }
  }

  function post<Body>(url: string, data?: unknown): Promise<Body> {
    return send({ method: 'POST', url, data });
  }

  return {
    getToken: () => token,
    setToken(newToken) {
      token = newToken;
    },
    renewSession: () => post('/auth/renew'),
    deleteAccount: (clearRows) =>
      send({ method: 'DELETE', url: '/account', params: { clearRows } }),
    uploadMedia(file) {
      const form = new FormData();
      form.append('file', file);
      return post('/media', form);
    },
    deleteMedia: (key) => send({ method: 'DELETE', url: `/media/${key}` }),
    getMediaDownload: (key) => ({
      url: http.getUri({ url: `/media/${key}` }),
      headers: getHeaders(),
    }),
    extractFields: (data) =>
      send({ method: 'POST', url: '/extract', data, timeout: EXTRACTION_TIMEOUT_MS }),
    createSpreadsheet: (timeZone) => post('/sheets/create', { timeZone }),
    checkSpreadsheet: (link) => post('/sheets/check', { link }),
    appendRows: (request) => post('/sheets/append', request),
    updateRows: (request) => post('/sheets/update', request),
    clearRows: (request) => post('/sheets/clear', request),
    readRows: (target, cursor) =>
      post('/sheets/read', { target, cursor, includeMatchMarkers: true }),
    createExport: (request) => post('/exports', request),
    getExport: (exportId) => send({ method: 'GET', url: `/exports/${exportId}` }),
  };
}
