import {
  NR_PDF_MAX_BYTES,
  NR_PDF_TOO_LARGE,
  nrEditSchema,
  nrStageSchema,
  nrTextsSchema,
  nrUploadSchema,
} from '@prumo/domain/dtos/nrEditing';
import { nrId } from '@prumo/domain/models/fields';
import { nrEntrySchema } from '@prumo/domain/models/nr';
import { z } from 'zod';
import { listNrEntries } from '../../services/nrs/catalogue';
import { cancelWaitingText, editNrText, getNrTexts } from '../../services/nrs/editing';
import { publishUpload, uploadNrFile } from '../../services/nrs/publishing';
import type { Controller } from '../controller';
import { idParamsSchema, revisionQuerySchema } from './addressSchemas';
import { receiveFile } from './receiveFile';

export const adminNrsController: Controller = async (app, { context }) => {
  const params = z.object({ id: nrId });

  app.get(
    '/nrs',
    { schema: { summary: 'The NRs, without bodies', response: { 200: z.array(nrEntrySchema) } } },
    () => listNrEntries(context),
  );

  app.get(
    '/nrs/:id',
    { schema: { summary: 'An NR’s texts, for editing', params, response: { 200: nrTextsSchema } } },
    (request) => getNrTexts(context, request.params.id),
  );

  app.put(
    '/nrs/:id/:stage',
    {
      schema: {
        summary: 'Publish a change or a correction to a text',
        params: params.extend({ stage: nrStageSchema }),
        body: nrEditSchema,
      },
    },
    async ({ params: { id, stage }, body }, reply) => {
      await editNrText(context, id, stage, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/nrs/:id/waiting',
    {
      schema: {
        summary: 'Discard the text that waits for its effective date',
        params,
        querystring: revisionQuerySchema,
      },
    },
    async ({ params: { id }, query }, reply) => {
      await cancelWaitingText(context, id, query.revision);
      return reply.code(204).send();
    },
  );

  app.post(
    '/nr-uploads',
    {
      schema: {
        summary: 'Read an official PDF without publishing it',
        consumes: ['multipart/form-data'],
        response: { 200: nrUploadSchema },
      },
    },
    async (request) =>
      uploadNrFile(context, await receiveFile(request, NR_PDF_MAX_BYTES, NR_PDF_TOO_LARGE)),
  );

  app.post(
    '/nr-uploads/:id/publication',
    {
      schema: {
        summary: 'Publish an uploaded PDF',
        params: idParamsSchema,
        body: nrEditSchema,
      },
    },
    async ({ params: { id }, body }, reply) => {
      await publishUpload(context, id, body);
      return reply.code(204).send();
    },
  );
};
