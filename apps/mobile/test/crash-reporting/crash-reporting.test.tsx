import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorePersistence } from '../../dev/fakes/fake-store-persistence';
import { renderApp } from '../support/render-app';

async function launchApp(storePersistence) {
  const errorReporter = { setEnabled: jest.fn(), setUserId: jest.fn(), reportError: jest.fn() };
  await renderApp({ url: '/settings', services: { errorReporter, storePersistence } });
  return errorReporter.setEnabled;
}

test('enables reporting by default', async () => {
  const setEnabled = await launchApp(createFakeStorePersistence({ isOnboardingComplete: true }));

  expect(setEnabled.mock.calls).toEqual([[true]]);
});

test('never enables reporting in a launch with the switch off', async () => {
  const setEnabled = await launchApp(
    createFakeStorePersistence({ isOnboardingComplete: true, isCrashReportingEnabled: false }),
  );

  expect(setEnabled.mock.calls).toEqual([[false]]);
});

test('does not enable reporting when the stored switch cannot be read', async () => {
  const storePersistence = createFakeStorePersistence();
  storePersistence.failsToLoad = true;
  // React logs the error that the crash screen catches.
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());

  expect(await launchApp(storePersistence)).not.toHaveBeenCalled();
});

test('disables reporting as soon as the user turns the switch off', async () => {
  const setEnabled = await launchApp(createFakeStorePersistence({ isOnboardingComplete: true }));

  await fireEvent.press(await screen.findByRole('switch', { name: /Crash reporting/ }));

  expect(setEnabled).toHaveBeenLastCalledWith(false);
});
