import { expect } from 'vitest';

/** Stages a race: holds a lock, starts each action once the one before is waiting, and lets go. */
export async function queueBehindLock({ context }, lockStatement, actions) {
  const pool = context.db.$client;
  const holder = await pool.connect();
  const waiting = () =>
    pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  const started = [];
  try {
    await holder.query(`begin; ${lockStatement}`);
    for (const action of actions) {
      started.push(action());
      await expect
        .poll(async () => (await waiting()).rowCount, { timeout: 20_000 })
        .toBe(started.length);
    }
  } finally {
    holder.release(true);
  }
  return Promise.all(started);
}
