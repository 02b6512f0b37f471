const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
};
