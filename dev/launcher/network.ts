import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

/** Rejects with EADDRINUSE when the port is taken. Expo would ask for another one and hang. */
export async function requireFreePort(port: number) {
  const probe = createServer().listen(port, 'localhost');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('No local network was found: join one, or run without --lan.');
  return found.address;
}

export async function untilServing(port: number) {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await sleep(300);
}
