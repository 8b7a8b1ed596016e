import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a program, through tsx if it is TypeScript. */
export function runProgram(file, args, environment = {}) {
  const loader = file.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, file, ...args], {
    env: { ...process.env, ...environment },
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output: printed }));
  return { child, ended, output: () => printed };
}

/** Runs `npm run manage`'s program to its end, giving `{code, output}`. */
export function manage(databaseUrl, args, input = '') {
  const { child, ended } = runProgram('backend/commands/manage.ts', args, {
    DATABASE_URL: databaseUrl,
  });
  child.stdin.end(input);
  return ended;
}

/** The built server as a process of its own, on the system clock. Rejects if it ends first. */
export async function startServerProcess(
  databaseUrl,
  environment = {},
  entry = 'backend/dist/main.js',
) {
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
  const { child, ended, output } = runProgram(entry, [], {
    ...settings,
    ...environment,
  });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const listening = output().match(/listening at (http:[^"]+)/);
      if (listening) resolve(listening[1]);
    });
    ended.then(({ code, output }) => reject(new Error(`exit ${code}: ${output}`)));
  });
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  return { url, port: new URL(url).port, pid: child.pid, output, stop };
}
