import { HOUR_MS, summarizeFeed } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { buildFestivalFeed, buildSampleFeed } from '../../dev/fakes/sample-feeds';

const mockStoredItems = new Map();

jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemAsync: async (key) => mockStoredItems.get(key) ?? null,
    setItemAsync: async (key, value) => void mockStoredItems.set(key, value),
  },
}));

const SIZES = { SmallWidget: { width: 160, height: 160 }, MediumWidget: { width: 340, height: 160 } };
const SAMPLE_SUMMARY = summarizeFeed(buildSampleFeed());
const HEADLINE = '42 free · 17 instant · 9 tents';

// Only the Java module is replaced: the library's own code turns the elements into the tree that Java draws.
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, ...SIZES[widgetName] }],
};
Platform.OS = 'android';
const { createAndroidHomeWidget } = jest.requireActual('../../src/features/widget/android-home-widget');

function setUpWidget({ language = 'en', nowMs = TEST_NOW_MS } = {}) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(jest.fn());
  const homeWidget = createAndroidHomeWidget({
    apiUrl: 'https://api.example.com',
    clock: { now: () => nowMs },
    getLanguage: () => language,
  });
  const task = registerHeadlessTask.mock.lastCall[1]();
  const runTask = (widgetAction, widgetName = 'MediumWidget') =>
    task({ widgetAction, widgetName, widgetId: 1, ...SIZES[widgetName] });
  return { homeWidget, runTask };
}

const respondWith = (body, status = 200) =>
  fetch.mockResolvedValue({ ok: status === 200, status, json: async () => body });
const listTexts = ({ props, children }) => [props.text ?? [], ...children.flatMap(listTexts)].flat();
const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];
const getDrawnTexts = () => listTexts(getDrawnTrees().light);

beforeEach(() => {
  mockStoredItems.clear();
  drawWidgetById.mockClear();
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(console, 'warn').mockImplementation(jest.fn());
});

test('acceptance 12: an added Android widget shows "42 free · 17 instant · 9 tents"', async () => {
  respondWith(SAMPLE_SUMMARY);

  await setUpWidget().runTask('WIDGET_ADDED');

  expect(fetch).toHaveBeenCalledWith('https://api.example.com/v1/feed/summary', expect.anything());
  expect(getDrawnTexts().slice(0, 2)).toEqual([HEADLINE, 'Updated 09:41']);
});

describe('content', () => {
  test.each([
    ['en', ['42', 'free', '17 instant · 9 tents', 'Updated 09:41']],
    ['de', ['42', 'frei', '17 sofort · 9 Zelte', 'Stand 09:41']],
  ])('the small widget shows the counts in %s', async (language, expectedTexts) => {
    respondWith(SAMPLE_SUMMARY);

    await setUpWidget({ language }).runTask('WIDGET_ADDED', 'SmallWidget');

    expect(getDrawnTexts()).toEqual(expectedTexts);
  });

  test('the medium widget shows a count for each of seven days', async () => {
    respondWith(SAMPLE_SUMMARY);

    await setUpWidget().runTask('WIDGET_ADDED');

    expect(getDrawnTexts().slice(2).join(' ')).toBe('5 Sa 2 Su 9 Mo 11 Tu 7 We 4 Th 0 Fr');
  });

  test('shows the season outside it', async () => {
    respondWith(summarizeFeed(buildFestivalFeed([], Date.parse('2026-11-01T12:00:00Z'))));

    await setUpWidget().runTask('WIDGET_ADDED');

    expect(getDrawnTexts()).toEqual(['Season', '19 Sep – 4 Oct']);
  });

  test('says that it has no data when there is neither a cache nor a connection', async () => {
    await setUpWidget().runTask('WIDGET_ADDED');

    expect(getDrawnTexts()).toEqual(['No data yet', 'Tap to load tables']);
  });

  test('marks old counts with their date', async () => {
    respondWith(SAMPLE_SUMMARY);

    await setUpWidget({ nowMs: TEST_NOW_MS + HOUR_MS }).runTask('WIDGET_UPDATE');

    expect(getDrawnTexts()[1]).toBe('As of 19 Sep, 09:41');
  });

  test('has the dark blue in its dark variant', async () => {
    await setUpWidget().runTask('WIDGET_ADDED');

    expect(getDrawnTrees().dark.children[0].props.svgString).toContain('#10305C');
  });

  test('reads the counts to a screen reader', async () => {
    respondWith(SAMPLE_SUMMARY);

    await setUpWidget().runTask('WIDGET_ADDED', 'SmallWidget');

    expect(getDrawnTrees().light.props.accessibilityLabel).toBe(`${HEADLINE}. Updated 09:41`);
  });

  test('opens the Board on a tap', async () => {
    await setUpWidget().runTask('WIDGET_ADDED');

    expect(getDrawnTrees().light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'festivaltables:///' },
    });
  });
});

describe('refresh', () => {
  test.each([
    ['a network error', () => fetch.mockRejectedValue(new TypeError('Network request failed'))],
    ['status 503', () => respondWith({}, 503)],
    ['a body of another shape', () => respondWith({ counts: {} })],
  ])('keeps the last summary after %s', async (_description, failRequest) => {
    const { runTask } = setUpWidget();
    respondWith(SAMPLE_SUMMARY);
    await runTask('WIDGET_ADDED');

    failRequest();
    await runTask('WIDGET_UPDATE');

    expect(getDrawnTexts()[0]).toBe(HEADLINE);
  });

  test('falls back to the summary that the app wrote', async () => {
    await setUpWidget().homeWidget.writeCache(SAMPLE_SUMMARY);
    drawWidgetById.mockClear();

    await setUpWidget().runTask('WIDGET_UPDATE');

    expect(getDrawnTexts()[0]).toBe(HEADLINE);
  });

  test.each([
    ['has another shape', '{"free":1}'],
    ['is not JSON', '{"free":'],
  ])('replaces a cache that %s', async (_description, json) => {
    mockStoredItems.set('widgetCache', json);
    respondWith(SAMPLE_SUMMARY);

    await setUpWidget().runTask('WIDGET_UPDATE');

    expect(getDrawnTexts()[0]).toBe(HEADLINE);
  });

  test('sends no request for a deleted widget', async () => {
    await setUpWidget().runTask('WIDGET_DELETED');

    expect(fetch).not.toHaveBeenCalled();
  });

  test('draws each widget once when the app writes the same summary twice', async () => {
    const { homeWidget } = setUpWidget();

    await homeWidget.writeCache(SAMPLE_SUMMARY);
    await homeWidget.writeCache(SAMPLE_SUMMARY);

    expect(drawWidgetById.mock.calls.map(([, widgetName]) => widgetName)).toEqual([
      'SmallWidget',
      'MediumWidget',
    ]);
  });
});
