const { COLORS } = require('../../src/ui/tokens.ts');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TablesWidget',
  displayName: config.name,
  // containerBackground needs iOS 17.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: { light: COLORS.light.action, dark: COLORS.dark.action },
    $widgetBackground: { light: COLORS.light.header, dark: COLORS.dark.header },
  },
});
