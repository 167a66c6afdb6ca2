import { AccessibilityInfo } from 'react-native';

import { createNativeScreenReader } from '../../src/services/screen-reader';

test('reports that a screen reader is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  expect(await createNativeScreenReader().isEnabled()).toBe(true);
});

test('listens for changes until unsubscribed', () => {
  const onChange = jest.fn();
  const remove = jest.fn();
  jest.mocked(AccessibilityInfo.addEventListener).mockReturnValueOnce({ remove });

  createNativeScreenReader().subscribe(onChange)();

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith('screenReaderChanged', onChange);
  expect(remove).toHaveBeenCalledTimes(1);
});
