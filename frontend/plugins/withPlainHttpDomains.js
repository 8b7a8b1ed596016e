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
const rulesBySourceSet = (domains) => ({
  main: {
    'base-config': cleartext(false),
    'domain-config': {
      ...cleartext(true),
      domain: domains.map((domain) => ({ $: { includeSubdomains: true }, _: domain })),
    },
  },
  debug: { 'base-config': cleartext(true) },
  debugOptimized: { 'base-config': cleartext(true) },
});

/** Lets a release reach the named domains and their subdomains, and nothing else, over plain http. */
module.exports = function withPlainHttpDomains(config, { domains }) {
  config = withInfoPlist(config, (mod) => {
    const security = (mod.modResults.NSAppTransportSecurity ??= {});
    security.NSAllowsArbitraryLoads = false;
    security.NSExceptionDomains ??= {};
    for (const domain of domains) {
      security.NSExceptionDomains[domain] = {
        NSIncludesSubdomains: true,
        NSExceptionAllowsInsecureHTTPLoads: true,
      };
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
      for (const [sourceSet, rules] of Object.entries(rulesBySourceSet(domains))) {
        await XML.writeXMLAsync({
          path: join(sources, sourceSet, `res/xml/${RESOURCE}.xml`),
          xml: { 'network-security-config': rules },
        });
      }
      return mod;
    },
  ]);
};
