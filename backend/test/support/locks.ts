import { expect } from 'vitest';

export async function countWaitingForLocks({ context }) {
  const { rowCount } = await context.db.execute(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Stages a race: holds a lock, starts each action once the one before is waiting, and lets go. */
export async function queueBehindLock(server, lockStatement, actions) {
  const holder = await server.context.db.$client.connect();
  const started = [];
  try {
    await holder.query(`begin; ${lockStatement}`);
    for (const action of actions) {
      started.push(action());
      await expect
        .poll(() => countWaitingForLocks(server), { timeout: 20_000 })
        .toBe(started.length);
    }
  } finally {
    holder.release(true);
  }
  return Promise.all(started);
}
