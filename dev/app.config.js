const { name, slug, scheme, version, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/images/favicon.png') },
};
