import { screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../src/ui/button';
import { Screen } from '../../src/ui/screen';
import { ToastProvider, useShowToast } from '../../src/ui/toast-context';
import { advanceTime, pressButton } from '../support/render-app';

async function showToast(onUndo = jest.fn()) {
  function ToastScreen() {
    const show = useShowToast();
    const action = { label: 'Undo', onPress: onUndo };
    return (
      <Screen>
        <Button label="Delete" onPress={() => show({ message: 'Deleted', action, durationMs: 5000 })} />
      </Screen>
    );
  }
  await renderRouter({ _layout: () => <Stack />, index: ToastScreen }, { wrapper: ToastProvider });
  await pressButton('Delete');
}

test('hides after its duration', async () => {
  await showToast();

  await advanceTime(4900);
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  await advanceTime(100);

  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('gives a replacing toast its full duration', async () => {
  await showToast();
  await advanceTime(4000);

  await pressButton('Delete');
  await advanceTime(4000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('runs its action and hides', async () => {
  const onUndo = jest.fn();
  await showToast(onUndo);

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});

test('is announced to screen readers', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await showToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');
});
