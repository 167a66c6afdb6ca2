import { summarizeFeed } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { buildFestivalFeed, buildSampleFeed } from '../../dev/fakes/sample-feeds';

jest.mock('expo-application', () => ({ applicationId: 'com.example.tables' }));

// apple-targets reads its native module from this global when it is imported.
const nativeStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
globalThis.expo.modules.ExtensionStorage = nativeStorage;
const { createIosHomeWidget } = jest.requireActual('../../src/features/widget/ios-home-widget');

beforeEach(() => jest.clearAllMocks());

test('acceptance 12: the iOS widget gets "42 free · 17 instant · 9 tents" through the app group', async () => {
  await createIosHomeWidget().writeCache(summarizeFeed(buildSampleFeed()));

  const [key, json, appGroup] = nativeStorage.setString.mock.lastCall;
  expect([key, appGroup]).toEqual(['widgetCache', 'group.com.example.tables']);
  expect(JSON.parse(json).content.en.headline).toBe('42 free · 17 instant · 9 tents');
});

test('writes an unchanged summary without reloading the widget', async () => {
  const homeWidget = createIosHomeWidget();

  await homeWidget.writeCache(summarizeFeed(buildSampleFeed()));
  await homeWidget.writeCache(summarizeFeed(buildSampleFeed(TEST_NOW_MS + 60_000)));

  expect(nativeStorage.setString).toHaveBeenCalledTimes(2);
  expect(nativeStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test('reloads the widget when the counts change', async () => {
  const homeWidget = createIosHomeWidget();

  await homeWidget.writeCache(summarizeFeed(buildSampleFeed()));
  await homeWidget.writeCache(summarizeFeed(buildFestivalFeed([])));

  expect(nativeStorage.reloadWidget).toHaveBeenCalledTimes(2);
});
