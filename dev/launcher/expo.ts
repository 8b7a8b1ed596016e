import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const WITHOUT_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's command line in a workspace, needing no account or network. */
export function runExpo(workspace: string, args: string[], settings: Record<string, string> = {}) {
  const cli = createRequire(resolve(workspace, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: workspace,
    // Expo would write a tsconfig.json of its own into the workspace.
    env: { ...process.env, ...WITHOUT_NETWORK, EXPO_NO_TYPESCRIPT_SETUP: '1', ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
