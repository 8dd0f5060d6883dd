import Bugsnag from '@bugsnag/expo';
import { File } from 'expo-file-system';

import { DELIVERY_TIMEOUT_MS, startCrashReporter } from '../crashReporter';

// Bugsnag's queue of undelivered reports creates a File for each.
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: jest.fn(() => ({ exists: true, list: () => [] })),
  File: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));

const OPTIONS = { apiKey: '0123456789abcdef0123456789abcdef', notifyUrl: 'http://localhost/crash-reports' };
const SCORE_CONTENT = ['Moonlit Waltz', 'sweet the sound', 'waltz.musicxml', 'F#5'];
const SCORE_TEXT = SCORE_CONTENT.join(' ');

const fetchMock = jest.fn<Promise<unknown>, [string, RequestInit]>();
const defaultErrorHandler = jest.fn();

function createHermesError(message: string): Error {
  const error = new RangeError(message);
  error.stack = `RangeError: ${message}\n    at layOutSystem (address at index.android.bundle:1:52310)`;
  return error;
}

async function getSentBody(): Promise<string> {
  await jest.advanceTimersByTimeAsync(1);
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return String(fetchMock.mock.calls[0][1].body);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fetchMock.mockResolvedValue({ ok: true });
  Object.assign(globalThis, { fetch: fetchMock });
  let errorHandler = defaultErrorHandler as Parameters<typeof ErrorUtils.setGlobalHandler>[0];
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockImplementation(() => errorHandler);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation((handler) => (errorHandler = handler));
});

it('does not start Bugsnag without a key', () => {
  const createClient = jest.spyOn(Bugsnag, 'createClient');

  startCrashReporter({ ...OPTIONS, apiKey: undefined }).reportError(new Error('failure'));

  expect(createClient).not.toHaveBeenCalled();
});

it('sends the error class and the stack', async () => {
  startCrashReporter(OPTIONS).reportError(createHermesError('measureIndex 9 is outside 0..7'));

  expect(JSON.parse(await getSentBody()).events[0].exceptions).toEqual([
    {
      type: 'expojs',
      errorClass: 'RangeError',
      stacktrace: [
        { file: 'index.android.bundle', method: 'layOutSystem', lineNumber: 1, columnNumber: 52310 },
      ],
    },
  ]);
});

it.each([
  ['a message', createHermesError(SCORE_TEXT)],
  [
    'a message that resembles a stack frame',
    createHermesError(`failed\n    at ${SCORE_TEXT} (waltz.musicxml:3:4)`),
  ],
  ['an error name', Object.assign(new Error(), { name: SCORE_TEXT })],
  ['a cause', new Error('failed', { cause: { title: SCORE_TEXT } })],
  ['a thrown object', { title: SCORE_TEXT }],
  ['a thrown string', SCORE_TEXT],
])('sends no score content from %s', async (_description, thrownValue) => {
  startCrashReporter(OPTIONS);

  ErrorUtils.getGlobalHandler()(thrownValue, true);

  const body = await getSentBody();
  expect(SCORE_CONTENT.filter((text) => body.includes(text))).toEqual([]);
});

it('sends no breadcrumbs and no device id', async () => {
  const createClient = jest.spyOn(Bugsnag, 'createClient');
  const reporter = startCrashReporter(OPTIONS);
  createClient.mock.results[0].value.leaveBreadcrumb(SCORE_TEXT);

  reporter.reportError(createHermesError('failure'));

  expect(await getSentBody()).not.toMatch(/Moonlit|"breadcrumbs"|"id"|"user"/);
});

it('drops a report when Bugsnag is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  startCrashReporter(OPTIONS).reportError(createHermesError('failure'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(File).not.toHaveBeenCalled();
});

it('passes a fatal error on when the request times out', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const error = createHermesError('failure');
  startCrashReporter(OPTIONS);

  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(DELIVERY_TIMEOUT_MS + 1);

  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});
