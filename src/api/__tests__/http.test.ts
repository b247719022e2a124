import { once } from 'node:events';
import { createServer } from 'node:http';

import { AxiosError } from 'axios';

import { createHttpClient, sendRequest, sendUpload } from '../http';

async function requestFrom(handler, config = {}) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const http = createHttpClient(`http://127.0.0.1:${server.address().port}`);
    return await sendRequest(http, { url: '/', ...config });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

/** Starts an upload that never ends. Its outcome is null until it fails. */
async function startUpload(signal = new AbortController().signal) {
  jest.useFakeTimers();
  const upload = { outcome: null, reportProgress: null };
  function adapter(config) {
    upload.reportProgress = config.onUploadProgress;
    return new Promise((_resolve, reject) => config.signal.addEventListener('abort', reject));
  }
  const http = createHttpClient('https://api.sliprow.test');
  sendUpload(http, { url: '/', adapter, signal }).catch((error) => (upload.outcome = error.code));
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

afterEach(() => jest.useRealTimers());

test('a refusal carries its code and its Retry-After', async () => {
  const request = requestFrom((_request, response) => {
    response.writeHead(429, { 'Content-Type': 'application/json', 'Retry-After': '7' });
    response.end('{"code":"rate_limited","message":"Too many requests."}');
  });

  await expect(request).rejects.toMatchObject({ code: 'rate_limited', retryAfterMs: 7000 });
});

test("a proxy's error page is an unexpected response", async () => {
  const request = requestFrom((_request, response) => response.writeHead(502).end('<html>'));

  await expect(request).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('a dropped connection counts as unreachable', async () => {
  const request = requestFrom((incoming) => incoming.socket.destroy());

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test('a call with no answer is a timeout', async () => {
  await expect(requestFrom(() => {}, { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test("Android's network error at the end of the timeout is a timeout", async () => {
  jest.useFakeTimers();
  async function adapter(config) {
    jest.advanceTimersByTime(config.timeout);
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }

  const request = sendRequest(createHttpClient('https://api.sliprow.test'), { url: '/', adapter });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('an upload that makes progress outlasts the timeout', async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);
  upload.reportProgress();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(upload.outcome).toBeNull();
});

test('an upload without progress for 20 seconds is a timeout', async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(upload.outcome).toBe('timeout');
});

test('aborting an upload ends it without a timeout', async () => {
  const controller = new AbortController();
  const upload = await startUpload(controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.outcome).toBe('unreachable');
});
