import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, type ApiErrorCode } from '@/api';

import { FakeSpreadsheet } from './fake-spreadsheet';

export interface FakeRequest {
  /** For example `POST /sheets/append`. */
  route: string;
  token: string | undefined;
  body: any;
}

/** Replaces the handling of a request. `handle` applies it as usual; `refuse` makes it fail. */
export type Interceptor = (request: FakeRequest, handle: () => unknown) => unknown;

export function refuse(code: ApiErrorCode, retryAfterMs: number | null = null): never {
  throw new ApiError(code, code, retryAfterMs);
}

function toAxiosError(error: ApiError, config: InternalAxiosRequestConfig): AxiosError {
  if (error.code === 'unreachable') return new AxiosError('Network Error', 'ERR_NETWORK', config);
  if (error.code === 'timeout') return new AxiosError('timeout exceeded', 'ETIMEDOUT', config);
  const response = {
    status: 400,
    data: { code: error.code, message: error.message },
    headers: error.retryAfterMs ? { 'retry-after': String(error.retryAfterMs / 1000) } : {},
  };
  return new AxiosError(error.message, 'ERR_BAD_REQUEST', config, null, response as AxiosResponse);
}

/** The API in memory, as an axios adapter. An authorization code is the id of its account. */
export class FakeServer {
  mediaKeys = new Set<string>();
  spreadsheet = new FakeSpreadsheet(this.mediaKeys);
  deletedAccountIds = new Set<string>();
  requests: FakeRequest[] = [];
  interceptor: Interceptor | null = null;
  private uploadCount = 0;

  /** Runs `interceptor` for the next request to `route` only. */
  interceptOnce(route: string, interceptor: Interceptor): void {
    this.interceptor = (request, handle) => {
      if (request.route !== route) return handle();
      this.interceptor = null;
      return interceptor(request, handle);
    };
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const handle = (): unknown => this.handle(request);
    try {
      const body = await (this.interceptor ? this.interceptor(request, handle) : handle());
      return { data: JSON.stringify(body), status: 200, statusText: 'OK', headers: {}, config };
    } catch (error) {
      throw error instanceof ApiError ? toAxiosError(error, config) : error;
    }
  };

  private handle({ route, body, token }: FakeRequest): unknown {
    if (body?.spreadsheetId && body.spreadsheetId !== this.spreadsheet.id) {
      refuse('spreadsheet_changed');
    }
    if (route.startsWith('DELETE /media/')) {
      return (
        this.mediaKeys.delete(route.replace('DELETE /media/', '')) || refuse('media_not_found')
      );
    }
    const statusAccountId = /^GET \/account\/(.+)\/status$/.exec(route)?.[1];
    if (statusAccountId) return { isDeleted: this.deletedAccountIds.has(statusAccountId) };
    switch (route) {
      case 'POST /auth/google/start':
        return { authorizationUrl: 'https://accounts.google.test/consent', state: 'state' };
      case 'POST /auth/google':
        return { token: `token-${body.code}`, profile: createProfile(body.code) };
      case 'POST /auth/renew':
        return { token: `${token}-renewed` };
      case 'POST /auth/sign-out':
        return null;
      case 'DELETE /account':
        return { status: 'deleted' };
      case 'POST /media':
        return this.storeMedia();
      case 'POST /sheets/create':
      case 'POST /sheets/check':
        return this.spreadsheet.getInfo();
      case 'POST /sheets/append':
        return this.spreadsheet.writeRows('append', body);
      case 'POST /sheets/update':
        return this.spreadsheet.writeRows('update', body);
      case 'POST /sheets/clear':
        return this.spreadsheet.clearRows(body);
      case 'POST /sheets/read':
        return this.spreadsheet.readRows(body);
      default:
        return refuse('not_found');
    }
  }

  private storeMedia(): { key: string; url: string } {
    this.uploadCount += 1;
    const key = `media-${this.uploadCount}`;
    this.mediaKeys.add(key);
    return { key, url: `https://api.sliprow.test/images/${key}` };
  }
}

function createProfile(id: string): object {
  return { id, email: `${id}@example.com`, spreadsheetId: null, createdAt: '2027-01-01T00:00:00Z' };
}
