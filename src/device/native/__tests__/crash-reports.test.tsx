import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '../crash-reports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const PLANTED_TEXT = 'Juniper Lane Cafe 18.40, card 4410';
const BUNDLE_FRAME = {
  filename: 'app:///index.android.bundle',
  lineno: 1,
  colno: 48213,
  in_app: true,
};
const EVENT = {
  event_id: '9f1c',
  release: 'app.sliprow@1.0.0+1',
  message: PLANTED_TEXT,
  transaction: PLANTED_TEXT,
  fingerprint: [PLANTED_TEXT],
  user: { email: PLANTED_TEXT },
  tags: { route: PLANTED_TEXT },
  extra: { __serialized__: { body: PLANTED_TEXT } },
  request: { data: PLANTED_TEXT },
  breadcrumbs: [{ category: 'console', message: PLANTED_TEXT }],
  threads: { values: [{ name: PLANTED_TEXT }] },
  contexts: {
    AxiosError: { config: { data: PLANTED_TEXT } },
    device: { name: PLANTED_TEXT, model: 'Pixel 9' },
    os: { name: 'Android', version: '17', build: PLANTED_TEXT },
  },
  exception: {
    values: [
      { type: PLANTED_TEXT, value: PLANTED_TEXT },
      {
        type: 'TypeError',
        value: `Cannot parse "${PLANTED_TEXT}"`,
        mechanism: { type: 'generic', handled: true, data: { target: PLANTED_TEXT } },
        stacktrace: {
          frames: [
            { ...BUNDLE_FRAME, vars: { body: PLANTED_TEXT }, context_line: PLANTED_TEXT },
            { filename: PLANTED_TEXT, function: PLANTED_TEXT, lineno: 4410 },
          ],
        },
      },
    ],
  },
};

function getSentEvent() {
  startCrashReports({ dsn: 'https://key@sentry.test/1', environment: 'production' });
  return Sentry.init.mock.lastCall[0].beforeSend(EVENT, {});
}

beforeEach(() => jest.resetAllMocks());

it('stays off without a DSN', () => {
  startCrashReports({ dsn: undefined, environment: 'production' });
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends none of the planted text', () => {
  expect(JSON.stringify(getSentEvent())).not.toMatch(/Juniper|18\.40|4410/);
});

it('sends the error class, its position in the bundle and the phone model', () => {
  expect(getSentEvent()).toMatchObject({
    release: 'app.sliprow@1.0.0+1',
    contexts: { device: { model: 'Pixel 9' } },
    exception: { values: [{}, { type: 'TypeError', stacktrace: { frames: [BUNDLE_FRAME] } }] },
  });
});
