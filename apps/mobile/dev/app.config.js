// A second Expo project, because Expo takes its entry point only from `main` in package.json.
// The slug and scheme are those of the app, so that its development build opens this project.
module.exports = {
  name: 'Festival Tables',
  slug: 'festival-tables',
  scheme: 'festivaltables',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
