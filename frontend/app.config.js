/** Stops a build that would ship an app with no server to talk to. The rest is in app.json. */
module.exports = ({ config }) => {
  // Android and iOS block plain http in a release.
  const reachable = process.env.NODE_ENV === 'production' ? /^https:\/\/./ : /^https?:\/\/./;
  if (!reachable.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    console.error(
      'Set EXPO_PUBLIC_API_URL to the server’s https address, such as https://prumo.example.',
    );
    process.exit(1);
  }
  return config;
};
