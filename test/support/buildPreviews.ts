import { once } from 'node:events';
import { runExpo } from '../../dev/launcher/expo';

const SETTINGS = {
  dev: { EXPO_PUBLIC_API_URL: '/api', EXPO_PUBLIC_PRINTER_URL: '/printer' },
  admin: {},
};

/** Exports the phone's preview and the admin. BUILD=dev, admin or none reuses the other exports. */
export default async function buildPreviews() {
  for (const [workspace, settings] of Object.entries(SETTINGS)) {
    if ((process.env.BUILD ?? workspace) !== workspace) continue;
    const [code] = await once(
      runExpo(workspace, ['export', '--platform', 'web'], settings),
      'exit',
    );
    if (code !== 0) throw new Error(`The export of ${workspace} failed.`);
  }
}
