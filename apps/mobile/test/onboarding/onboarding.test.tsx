import { buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Dimensions, Platform } from 'react-native';

import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

function launchForFirstTime({
  url = '/',
  notifications = createFakeNotifications({ permission: 'undetermined' }),
} = {}) {
  const feed = buildFeed({ listings: [buildListing({ id: 'listing-1' })] });
  return renderApp({ url, services: { feed, notifications, seed: { isOnboardingComplete: false } } });
}

async function passPanels(panelCount = 3) {
  for (let index = 0; index < panelCount; index++) await pressButton('Continue');
}

async function scrollToPanel(panelIndex: number) {
  const contentOffset = { x: panelIndex * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 'Every free table, on one board'],
  [1, 'Be the first to know'],
  [2, 'You book with the tent'],
  [3, 'Free tables go fast'],
])('after %i presses of Continue the only heading is "%s"', async (pressCount, expectedHeading) => {
  await launchForFirstTime();

  await passPanels(pressCount);

  expect(screen.getByRole('heading')).toHaveTextContent(expectedHeading);
});

test('follows a swipe to the next panel', async () => {
  await launchForFirstTime();

  await scrollToPanel(1);

  expect(screen.getByRole('heading')).toHaveTextContent('Be the first to know');
});

test('loses no press of Continue while the pager is still scrolling', async () => {
  await launchForFirstTime();
  await passPanels(2);

  await scrollToPanel(1);

  expect(screen.getByRole('heading')).toHaveTextContent('You book with the tent');
});

test('follows a swipe that interrupts the scrolling', async () => {
  await launchForFirstTime();
  await passPanels(1);

  await fireEvent(screen.getByTestId('onboarding-pager'), 'scrollBeginDrag');
  await scrollToPanel(0);

  expect(screen.getByRole('heading')).toHaveTextContent('Every free table, on one board');
});

test('returns to the previous panel on the back button of Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchForFirstTime();
  await passPanels(2);

  await act(() => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('heading')).toHaveTextContent('Be the first to know');
});

test('mentions crash reporting', async () => {
  await launchForFirstTime();

  await passPanels(2);

  expect(screen.getByText(/anonymous crash reports/)).toBeOnTheScreen();
});

test('registers the device after the user allows notifications', async () => {
  const { services } = await launchForFirstTime();
  await passPanels();

  await pressButton('Allow notifications');
  await advanceTime(1000);

  expect(services.accountApi.users[0]?.device?.pushToken).toBe('fake-push-token');
});

test('opens the Board without a system prompt on Not now', async () => {
  const { services } = await launchForFirstTime();
  await passPanels();

  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: /Tent A/ })).toBeOnTheScreen();
  expect(services.notifications.getPromptCount()).toBe(0);
});

test('opens the Board after the user declines the system prompt', async () => {
  await launchForFirstTime({
    notifications: createFakeNotifications({ permission: 'undetermined', promptAnswer: 'denied' }),
  });
  await passPanels();

  await pressButton('Allow notifications');

  expect(await screen.findByRole('button', { name: /Tent A/ })).toBeOnTheScreen();
});

test('skips the explanation when the permission is already granted', async () => {
  await launchForFirstTime({ notifications: createFakeNotifications({ permission: 'granted' }) });

  await passPanels();

  expect(await screen.findByRole('button', { name: /Tent A/ })).toBeOnTheScreen();
});

test('does not appear on the second launch', async () => {
  const { services, unmount } = await launchForFirstTime();
  await passPanels();
  await pressButton('Not now');
  await advanceTime(0);
  await unmount();

  await renderApp({ services });

  expect(await screen.findByRole('button', { name: /Tent A/ })).toBeOnTheScreen();
});

test('opens the link that launched the app afterwards', async () => {
  await launchForFirstTime({ url: '/listing/listing-1' });
  await passPanels();

  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: /^Book on/ })).toBeOnTheScreen();
});

test('opens a link that arrived during onboarding afterwards', async () => {
  await launchForFirstTime();
  await act(() => router.navigate('/listing/listing-1'));
  await passPanels();

  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: /^Book on/ })).toBeOnTheScreen();
});
