// The release's paths start with ../mobile, so that they hold from this folder too.
const { expo: release } = require('../mobile/app.json');

/** The release's configuration under another identity, so that one phone can hold both. */
module.exports = {
  ...release,
  name: 'Midwatch Dev',
  slug: 'midwatch-dev',
  scheme: 'midwatch-dev',
  platforms: [...release.platforms, 'web'],
  web: { name: release.name, output: 'single', favicon: '../mobile/assets/favicon.png' },
  android: { ...release.android, package: `${release.android.package}.dev` },
  ios: {
    ...release.ios,
    bundleIdentifier: `${release.ios.bundleIdentifier}.dev`,
    // Metro serves the bundle over plain HTTP.
    infoPlist: {
      ...release.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
};
