import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { WIDGET_FONTS } from '../../apps/mobile/src/features/widget/widget-constants.ts';
import { copyAppProject, runPrebuild } from './run-prebuild.ts';

const RELEASE_SETTINGS = {
  API_URL: 'https://api.example.com/',
  APP_BUNDLE_ID: 'org.example.tables',
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_SENTRY_DSN: 'https://key@sentry.example/1',
  GOOGLE_SERVICES_FILE: './google-services.json',
};
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_GROUP = 'group.org.example.tables';
const FONT_FILE_NAMES = Object.values(WIDGET_FONTS).map((fontName) => `${fontName}.ttf`);

let projectRoot;

const hasFile = (filePath) => existsSync(path.join(projectRoot, filePath));
const readText = (filePath) => readFileSync(path.join(projectRoot, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readText(filePath));

beforeAll(async () => {
  projectRoot = await copyAppProject();
  await runPrebuild(projectRoot, RELEASE_SETTINGS);
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('the iOS project', () => {
  const getWidgetBuildSettings = () =>
    IOSConfig.Target.getXCBuildConfigurationFromPbxproj(IOSConfig.XcodeUtils.getPbxproj(projectRoot), {
      targetName: 'TablesWidget',
      buildConfiguration: 'Release',
    }).buildSettings;

  test("has a widget target with the app's team and version", () => {
    expect(getWidgetBuildSettings()).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'org.example.tables.widget',
      DEVELOPMENT_TEAM: 'ABCDE12345',
      MARKETING_VERSION: readPlist('ios/FestivalTables/Info.plist').CFBundleShortVersionString,
    });
  });

  test('embeds the widget in the app', () => {
    expect(readText('ios/FestivalTables.xcodeproj/project.pbxproj')).toContain(
      'TablesWidget.appex in Embed Foundation Extensions',
    );
  });

  test('entitles the app to push, time-sensitive notifications and the app group', () => {
    expect(readPlist('ios/FestivalTables/FestivalTables.entitlements')).toEqual({
      'aps-environment': 'production',
      'com.apple.developer.usernotifications.time-sensitive': true,
      [APP_GROUPS_KEY]: [APP_GROUP],
    });
  });

  test('entitles the widget to the same app group', () => {
    const entitlements = readPlist(`ios/${getWidgetBuildSettings().CODE_SIGN_ENTITLEMENTS}`);

    expect(entitlements).toEqual({ [APP_GROUPS_KEY]: [APP_GROUP] });
  });

  test.each([
    ['appGroup', APP_GROUP],
    ['cacheKey', 'widgetCache'],
    ['summaryUrl', 'https://api.example.com/v1/feed/summary'],
    ['boardUrl', 'festivaltables:///'],
  ])('gives the widget its %s', (name, expected) => {
    expect(readText('targets/widget/generated/WidgetSettings.swift')).toContain(
      `let ${name} = "${expected}"`,
    );
  });

  test.each(FONT_FILE_NAMES)('bundles and registers the widget font %s', (fileName) => {
    expect(hasFile(`targets/widget/generated/${fileName}`)).toBe(true);
    expect(readPlist('targets/widget/Info.plist').UIAppFonts).toContain(fileName);
  });

  test('declares no protected resource of its own', () => {
    const keys = Object.keys(readPlist('ios/FestivalTables/Info.plist'));

    // expo-dev-client adds this one, with a build phase that removes it from release builds.
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('declares no tracking and no data linked to the user', () => {
    const manifest = readPlist('ios/FestivalTables/PrivacyInfo.xcprivacy');

    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(
      new Set(manifest.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataTypeLinked)),
    ).toEqual(new Set([false]));
  });

  test.each(['ios/FestivalTables', 'targets/widget'])('%s declares its use of the app group', (directory) => {
    expect(readPlist(`${directory}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test('has a light, a dark and a tinted icon', () => {
    const { images } = JSON.parse(
      readText('ios/FestivalTables/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );

    expect(images.map((image) => image.appearances?.[0].value)).toEqual([undefined, 'dark', 'tinted']);
  });

  test('registers the URL scheme', () => {
    const [urlType] = readPlist('ios/FestivalTables/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toContain('festivaltables');
  });

  test('does not start Sentry before the switch is read', () => {
    expect(readText('ios/FestivalTables/AppDelegate.swift')).not.toContain('Sentry');
  });
});

describe('the Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const readManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectRoot, MAIN_DIRECTORY, 'AndroidManifest.xml'),
    );

  test('requests only the network, notifications and vibration', async () => {
    const permissions = (await readManifest()).manifest['uses-permission'].map(({ $ }) => $);

    expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.POST_NOTIFICATIONS' },
      { 'android:name': 'android.permission.VIBRATE' },
    ]);
  });

  test('has a receiver for each widget', async () => {
    const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    expect(receiver.map(({ $ }) => $['android:name'])).toEqual([
      '.widget.SmallWidget',
      '.widget.MediumWidget',
    ]);
  });

  test.each(['smallwidget', 'mediumwidget'])('refreshes %s every 30 minutes', (widgetName) => {
    expect(readText(`${MAIN_DIRECTORY}/res/xml/widgetprovider_${widgetName}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test.each([
    ['values', 'Free tables by day'],
    ['values-b+de', 'Freie Tische pro Tag'],
  ])('names the medium widget in %s', (directory, expected) => {
    expect(readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`)).toContain(
      `"widget_medium_name">${expected}<`,
    );
  });

  test.each(FONT_FILE_NAMES)('bundles the widget font %s', (fileName) => {
    expect(hasFile(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`)).toBe(true);
  });

  test('gives FCM the notification channel and icon', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    const prefix = 'com.google.firebase.messaging.default_notification';

    expect(application['meta-data'].map(({ $ }) => $)).toEqual(
      expect.arrayContaining([
        { 'android:name': `${prefix}_channel_id`, 'android:value': 'tables' },
        { 'android:name': `${prefix}_icon`, 'android:resource': '@drawable/notification_icon' },
      ]),
    );
  });

  test('recreates the activity when the language changes', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

    expect(activity.$['android:configChanges'].split('|')).not.toContain('locale');
  });

  test('has a monochrome icon', () => {
    expect(readText(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test('registers the URL scheme', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toContain('festivaltables');
  });

  test('does not start Sentry before the switch is read', () => {
    expect(readText(`${MAIN_DIRECTORY}/java/org/example/tables/MainApplication.kt`)).not.toContain('Sentry');
  });
});

test.each([
  ['API_URL', 'API_URL must be an https URL in a release build'],
  ['GOOGLE_SERVICES_FILE', 'GOOGLE_SERVICES_FILE must be set in an Android release build'],
])('a release prebuild fails without %s', async (variableName, expectedMessage) => {
  const emptyProjectRoot = await copyAppProject();
  onTestFinished(() => rmSync(emptyProjectRoot, { recursive: true }));

  const prebuild = runPrebuild(emptyProjectRoot, { ...RELEASE_SETTINGS, [variableName]: '' }, 'android');

  await expect(prebuild).rejects.toThrow(expectedMessage);
});
