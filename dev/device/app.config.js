const path = require('node:path');

const { getConfig } = require('expo/config');

// The native projects are generated from the root configuration. This root only serves JavaScript.
const { exp } = getConfig(path.resolve(__dirname, '../..'), { isPublicConfig: true });
const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android'],
  extra: { router: extra.router },
};
