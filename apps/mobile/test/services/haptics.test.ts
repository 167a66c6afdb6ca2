import { impactAsync, notificationAsync } from 'expo-haptics';

import { createNativeHaptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

test.each([
  ['success', 'success', notificationAsync],
  ['warning', 'warning', notificationAsync],
  ['impact', 'light', impactAsync],
])('plays %s as the feedback "%s"', (effect, expectedFeedback, playFeedback) => {
  createNativeHaptics().playEffect(effect);

  expect(playFeedback).toHaveBeenLastCalledWith(expectedFeedback);
});

test('only logs a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  const error = new Error('no vibrator');
  impactAsync.mockReturnValueOnce(Promise.reject(error));

  createNativeHaptics().playEffect('impact');
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith(error);
});
