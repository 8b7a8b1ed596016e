import { credentialsSchema, editorSchema, passwordChangeSchema } from '@prumo/domain/dtos/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  changePassword,
  requireEditor,
  SIGN_IN_LIFETIME_MS,
  signIn,
  signOut,
} from '../../services/editors';
import type { Controller } from '../controller';

const COOKIE = 'prumo_editor';
const COOKIE_PATH = '/admin';
const LOGINS_A_MINUTE_PER_ADDRESS = 30;

export const tokenOf = (request: FastifyRequest) => request.cookies[COOKIE] ?? '';

function setToken(reply: FastifyReply, token: string) {
  const { protocol, headers } = reply.request;
  reply.setCookie(COOKIE, token, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    // The Origin tells of TLS even behind a proxy that TRUST_PROXY does not name.
    secure: (headers.origin ?? protocol).startsWith('https'),
    maxAge: SIGN_IN_LIFETIME_MS / 1000,
  });
}

export const loginController: Controller = async (app, { context }) => {
  app.post(
    '/login',
    {
      config: { rateLimit: { max: LOGINS_A_MINUTE_PER_ADDRESS } },
      schema: { summary: 'Sign in', body: credentialsSchema, response: { 200: editorSchema } },
    },
    async ({ body }, reply) => {
      setToken(reply, await signIn(context, body));
      return { login: body.login };
    },
  );
};

export const accountController: Controller = async (app, { context }) => {
  app.get(
    '/me',
    { schema: { summary: 'The signed-in editor', response: { 200: editorSchema } } },
    (request) => requireEditor(context, tokenOf(request)),
  );

  app.post('/logout', { schema: { summary: 'Sign out' } }, async (request, reply) => {
    await signOut(context, tokenOf(request));
    return reply.clearCookie(COOKIE, { path: COOKIE_PATH }).code(204).send();
  });

  app.post(
    '/password',
    { schema: { summary: 'Change the password', body: passwordChangeSchema } },
    async (request, reply) => {
      const { login } = await requireEditor(context, tokenOf(request));
      setToken(reply, await changePassword(context, login, request.body));
      return reply.code(204).send();
    },
  );
};
