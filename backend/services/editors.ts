import { createHash, randomBytes } from 'node:crypto';
import type { Credentials, Editor, PasswordChange } from '@prumo/domain/dtos/auth';
import { Refusal } from '@prumo/domain/dtos/errors';
import { DAY_MS } from '@prumo/domain/rules/dates';
import bcrypt from 'bcryptjs';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { editors, passwordAttempts, signIns } from '../data/tables/editors';
import type { Context } from './context';

export const SIGN_IN_LIFETIME_MS = 7 * DAY_MS;
const HASH_COST = 11;
const MAX_ATTEMPTS = 8;
const ATTEMPT_WINDOW_MS = 5 * 60_000;

// Checked when the login is unknown, so that the time taken does not tell which logins exist.
const NOBODYS_HASH = bcrypt.genSaltSync(HASH_COST).padEnd(60, '.');

type StoredEditor = typeof editors.$inferSelect;

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
const later = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

/** Counted in the database and before the check, so parallel guesses on several servers all count. */
async function countAttempt({ db, clock }: Context, login: string) {
  await db.delete(passwordAttempts).where(lte(passwordAttempts.expiresAt, clock().toISOString()));
  const [attempts] = await db
    .insert(passwordAttempts)
    .values({ login, count: 1, expiresAt: later(clock(), ATTEMPT_WINDOW_MS) })
    .onConflictDoUpdate({
      target: passwordAttempts.login,
      set: { count: sql`${passwordAttempts.count} + 1` },
    })
    .returning();
  if (attempts && attempts.count > MAX_ATTEMPTS) throw new Refusal('rate_limited');
}

/** The editor, if that is its password. */
async function authenticate(context: Context, { login, password }: Credentials) {
  const { db } = context;
  await countAttempt(context, login);
  const [editor] = await db.select().from(editors).where(eq(editors.login, login));
  if (!(await bcrypt.compare(password, editor?.passwordHash ?? NOBODYS_HASH))) return undefined;
  await db.delete(passwordAttempts).where(eq(passwordAttempts.login, login));
  return editor;
}

async function issueToken({ db, clock }: Context, { login, passwordHash }: StoredEditor) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = later(clock(), SIGN_IN_LIFETIME_MS);
  await db.delete(signIns).where(lte(signIns.expiresAt, clock().toISOString()));
  await db.transaction(async (tx) => {
    // A password that was replaced while it was being checked must not sign anybody in.
    const [unchanged] = await tx
      .select()
      .from(editors)
      .where(and(eq(editors.login, login), eq(editors.passwordHash, passwordHash)))
      .for('share');
    if (!unchanged) throw new Refusal('invalid_credentials');
    await tx.insert(signIns).values({ tokenHash: hashToken(token), login, expiresAt });
  });
  return token;
}

/** Creates the editor or replaces its password, signing it out everywhere. */
export async function saveEditor({ db }: Context, { login, password }: Credentials) {
  if (bcrypt.truncates(password)) {
    throw new Refusal('invalid_request', 'Use uma senha de no máximo 72 bytes.');
  }
  const passwordHash = await bcrypt.hash(password, HASH_COST);
  await db.transaction(async (tx) => {
    await tx
      .insert(editors)
      .values({ login, passwordHash })
      .onConflictDoUpdate({ target: editors.login, set: { passwordHash } });
    await tx.delete(signIns).where(eq(signIns.login, login));
    await tx.delete(passwordAttempts).where(eq(passwordAttempts.login, login));
  });
  return { login, passwordHash };
}

/** Returns the token for the sign-in cookie. */
export async function signIn(context: Context, credentials: Credentials) {
  const editor = await authenticate(context, credentials);
  if (!editor) throw new Refusal('invalid_credentials');
  return issueToken(context, editor);
}

export async function signOut({ db }: Context, token: string) {
  await db.delete(signIns).where(eq(signIns.tokenHash, hashToken(token)));
}

/** Returns a new token, since the change revokes every earlier one. */
export async function changePassword(context: Context, login: string, change: PasswordChange) {
  if (!(await authenticate(context, { login, password: change.currentPassword }))) {
    throw new Refusal('invalid_request', 'A senha atual está incorreta.');
  }
  return issueToken(context, await saveEditor(context, { login, password: change.newPassword }));
}

export async function requireEditor({ db, clock }: Context, token: string): Promise<Editor> {
  const [editor] = await db
    .select({ login: signIns.login })
    .from(signIns)
    .where(
      and(eq(signIns.tokenHash, hashToken(token)), gt(signIns.expiresAt, clock().toISOString())),
    );
  if (!editor) throw new Refusal('unauthenticated');
  return editor;
}
