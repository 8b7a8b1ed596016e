/** Stops a build that would ship an app with no server to talk to. The rest is in app.json. */
module.exports = ({ config }) => {
  if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    console.error(
      'Set EXPO_PUBLIC_API_URL to the server’s address, such as https://prumo.example.',
    );
    process.exit(1);
  }
  return config;
};
