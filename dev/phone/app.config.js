const { expo } = require('../../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

/** Runs in Expo Go or a browser, so none of the release's native settings apply. */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
