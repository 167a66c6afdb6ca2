import { buildAlert, buildFeed } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeScreenReader } from '../../dev/fakes/fake-screen-reader';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

const ALERT = buildAlert();
const ANIMATION_DURATION_MS = 250;

function renderAlerts(screenReader = createFakeScreenReader()) {
  return renderApp({
    url: '/alerts',
    services: { feed: buildFeed(), seed: { alerts: [ALERT] }, screenReader },
  });
}

async function swipeRow(translationX: number, finalState: State = State.END) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(`alert-swipe-${ALERT.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
  await advanceTime(ANIMATION_DURATION_MS);
}

function queryRow() {
  return screen.queryByRole('button', { name: /^Tent A/ });
}

async function performAccessibilityAction(actionName: string) {
  await fireEvent(screen.getByRole('button', { name: /^Tent A/ }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('acceptance 8: a swipe to the left deletes the alert for good after 5 s', async () => {
  const { services } = await renderAlerts();
  expect(services.accountApi.getAlerts()).toHaveLength(1);

  await swipeRow(-150);
  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  expect(services.accountApi.getAlerts()).toEqual([]);
});

test('acceptance 8: Undo restores the alert', async () => {
  const { services } = await renderAlerts();
  await swipeRow(-150);
  await advanceTime(4500);

  await pressButton('Undo');
  await advanceTime(5000);

  expect(queryRow()).toBeOnTheScreen();
  expect(services.accountApi.requests).not.toContainEqual({ operation: 'deleteAlert', alertId: ALERT.id });
});

test('a swipe to the right pauses the alert', async () => {
  await renderAlerts();

  await swipeRow(150);

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a second swipe to the right resumes the alert', async () => {
  await renderAlerts();
  await swipeRow(150);

  await swipeRow(150);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('a swipe that stops short of the threshold does nothing', async () => {
  await renderAlerts();

  await swipeRow(-60);

  expect(queryRow()).toBeOnTheScreen();
});

test('a swipe that the system cancels does nothing', async () => {
  await renderAlerts();

  await swipeRow(-150, State.CANCELLED);

  expect(queryRow()).toBeOnTheScreen();
});

test('plays a haptic at the threshold and another for the deletion', async () => {
  const { services } = await renderAlerts();

  await swipeRow(-150);

  expect(services.haptics.playedEffects).toEqual(['impact', 'warning']);
});

test('says that a deletion made offline has not reached the server', async () => {
  const { services } = await renderAlerts();
  await act(() => services.connectivity.setOnline(false));

  await swipeRow(-150);
  await advanceTime(5000);
  await advanceTime(1000);

  expect(screen.getByText('A deleted alert is waiting to sync and may still notify you.')).toBeOnTheScreen();
});

test('a screen reader can pause through an accessibility action', async () => {
  await renderAlerts();

  await performAccessibilityAction('toggle');

  expect(screen.getByRole('button', { name: 'Tent A · any time of day, Paused' })).toBeOnTheScreen();
});

test('a screen reader can delete, and has longer to undo', async () => {
  await renderAlerts(createFakeScreenReader({ isEnabled: true }));

  await performAccessibilityAction('delete');
  await advanceTime(15_000);

  expect(queryRow()).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
