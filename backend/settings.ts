import { existsSync } from 'node:fs';
import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is missing: copy .env.example to .env and set it')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform((list) => (/^(off|false)$/.test(list) ? [] : list.split(/\s*,\s*/)))
    .pipe(
      z.array(
        z.union(
          [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be off, loopback, uniquelocal or your proxies’ addresses, separated by commas',
        ),
      ),
    )
    .default([]),
  WRITE_RATE_LIMIT: z.coerce.number('must be a whole number above 0').int().min(1).default(120),
  LOG_LEVEL: z.enum(['silent', 'error', 'info'], 'must be silent, error or info').default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The environment, completed by `.env`. A blank setting counts as absent. */
export function readEnvironment(): Record<string, string | undefined> {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error(problems.join(' '));
}
