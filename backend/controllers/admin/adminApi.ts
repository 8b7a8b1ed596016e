import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { FastifyRequest } from 'fastify';
import { requireEditor } from '../../services/editors';
import type { Controller } from '../controller';
import { refuseUnknownRoute } from '../errorHandler';
import { accountController, loginController, tokenOf } from './account';
import { adminCaController } from './ca';
import { adminChecklistsController } from './checklists';
import { adminCsvController } from './csv';
import { adminEventsController } from './events';
import { adminNrsController } from './nrs';
import { adminPollsController } from './polls';
import { adminResourcesController } from './resources';
import { adminTalksController } from './talks';
import { tasksController } from './tasks';

const PREFIX = '/admin/api';

const GUARDED_CONTROLLERS = [
  accountController,
  tasksController,
  adminPollsController,
  adminTalksController,
  adminNrsController,
  adminChecklistsController,
  adminResourcesController,
  adminCsvController,
  adminCaController,
  adminEventsController,
];

const isWrite = ({ method }: FastifyRequest) => method !== 'GET' && method !== 'HEAD';

/** What editors call. One guard stands before everything under the prefix but the login. */
export const adminApi: Controller = async (app, options) => {
  function requireOwnOrigin({ headers: { origin = '' }, host }: FastifyRequest) {
    const allowed = [`https://${host}`, `http://${host}`, ...options.otherOrigins];
    if (!allowed.includes(origin)) throw new Refusal('forbidden_origin');
  }

  await app.register(cookie);
  await app.register(multipart);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.headers.origin) requireOwnOrigin(request);
  });

  await app.register(loginController, { ...options, prefix: PREFIX });
  await app.register(
    async (guarded) => {
      guarded.addHook('onRequest', async (request) => {
        await requireEditor(options.context, tokenOf(request));
        if (isWrite(request)) requireOwnOrigin(request);
      });
      // This server shows an edit at once; the others, when their own copies expire.
      guarded.addHook('onSend', async (request, reply) => {
        if (isWrite(request) && reply.statusCode < 300) options.cache.clear();
      });
      guarded.setNotFoundHandler(refuseUnknownRoute);
      for (const controller of GUARDED_CONTROLLERS) await guarded.register(controller, options);
    },
    { prefix: PREFIX },
  );
};
