import * as Sentry from '@sentry/react-native';

import { createSentryErrorReporter } from '../../src/services/error-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';
const ERROR = new Error('feed failed');

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getInitOptions = () => Sentry.init.mock.lastCall[0];

async function createEnabledReporter() {
  const reporter = createSentryErrorReporter(DSN);
  reporter.setEnabled(true);
  await flushPromises();
  return reporter;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(Sentry)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

test.each([
  ['before the switch is known', DSN, null],
  ['when the switch is off', DSN, false],
  ['without a DSN', undefined, true],
])('does not touch Sentry %s', async (_description, dsn, isEnabled) => {
  const reporter = createSentryErrorReporter(dsn);

  if (isEnabled !== null) reporter.setEnabled(isEnabled);
  reporter.setUserId('user-1');
  reporter.reportError(ERROR);
  await flushPromises();

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.setUser).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports an error when enabled', async () => {
  (await createEnabledReporter()).reportError(ERROR);
  await flushPromises();

  expect(Sentry.captureException).toHaveBeenCalledWith(ERROR);
});

test('collects no breadcrumbs or sessions', async () => {
  await createEnabledReporter();

  expect(getInitOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });
});

test('tags reports with an id that was set before Sentry started', async () => {
  const reporter = createSentryErrorReporter(DSN);
  reporter.setUserId('user-1');
  reporter.setEnabled(true);
  await flushPromises();

  getInitOptions().onReady();

  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' });
});

test('removes the id when the session ends', async () => {
  (await createEnabledReporter()).setUserId(null);

  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});

test('drops an event in flight as soon as the switch is off', async () => {
  (await createEnabledReporter()).setEnabled(false);

  expect(getInitOptions().beforeSend({ message: 'crash' })).toBeNull();
});

test('stops the native SDK when the switch is off', async () => {
  (await createEnabledReporter()).setEnabled(false);
  await flushPromises();

  expect(Sentry.close).toHaveBeenCalledTimes(1);
});

test('starts again only after the previous SDK has closed', async () => {
  const reporter = await createEnabledReporter();
  Sentry.close.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100)));

  reporter.setEnabled(false);
  reporter.setEnabled(true);

  await jest.advanceTimersByTimeAsync(99);
  expect(Sentry.init).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(Sentry.init).toHaveBeenCalledTimes(2);
});

test('only logs a failure to start', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  Sentry.init.mockImplementation(() => {
    throw ERROR;
  });

  await createEnabledReporter();

  expect(warn).toHaveBeenCalledWith(ERROR);
});
