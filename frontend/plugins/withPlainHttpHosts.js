const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
} = require('expo/config-plugins');

const RESOURCE = 'network_security_config';

const cleartext = (permitted) => ({ $: { cleartextTrafficPermitted: permitted } });

// Once this file exists, Android ignores the `usesCleartextTraffic` that lets a debug build
// reach Metro. So each debug build type gets a file of its own that allows every host.
const rulesBySourceSet = (hosts) => ({
  main: {
    'base-config': cleartext(false),
    'domain-config': {
      ...cleartext(true),
      domain: hosts.map((host) => ({ $: { includeSubdomains: false }, _: host })),
    },
  },
  debug: { 'base-config': cleartext(true) },
  debugOptimized: { 'base-config': cleartext(true) },
});

/** Lets a release reach the named hosts, and no others, over plain http. */
module.exports = function withPlainHttpHosts(config, { hosts }) {
  config = withInfoPlist(config, (mod) => {
    const security = (mod.modResults.NSAppTransportSecurity ??= {});
    security.NSAllowsArbitraryLoads = false;
    security.NSExceptionDomains ??= {};
    for (const host of hosts) {
      security.NSExceptionDomains[host] = { NSExceptionAllowsInsecureHTTPLoads: true };
    }
    return mod;
  });

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const [sourceSet, rules] of Object.entries(rulesBySourceSet(hosts))) {
        await XML.writeXMLAsync({
          path: join(sources, sourceSet, `res/xml/${RESOURCE}.xml`),
          xml: { 'network-security-config': rules },
        });
      }
      return mod;
    },
  ]);
};
