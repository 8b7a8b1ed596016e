import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // The address bar's own pages cost a second of CPU in every new window.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // Playwright turns these off too, but our list takes the place of its own.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,MediaRouter',
  'NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,ThirdPartyStoragePartitioning',
];

/** Launch options for the machine's own Chromium, kept from calling home. */
export function chromiumOptions() {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : USUAL_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found: install it, or set CHROMIUM to its path in .env.');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${UNWANTED_FEATURES.join()}`,
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
