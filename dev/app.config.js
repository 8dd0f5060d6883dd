const { getConfig } = require('expo/config');
const path = require('node:path');

const repositoryRoot = path.join(__dirname, '..');
const { exp } = getConfig(repositoryRoot, { skipPlugins: true });

/** The app's own config, without what only a native build or the type check needs. */
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  extra: exp.extra,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  experiments: { ...exp.experiments, typedRoutes: false },
};
