import {
  CA_EXPORT_MAX_BYTES,
  CA_EXPORT_TOO_LARGE,
  caBaseSchema,
  caImportReportSchema,
  caPageSchema,
} from '@prumo/domain/dtos/caBase';
import { searchQuerySchema } from '@prumo/domain/dtos/page';
import { readCaBase, searchCas } from '../../services/ca/records';
import { importCaUpload } from '../../services/ca/uploads';
import type { Controller } from '../controller';
import { receiveFileOnDisk } from './receiveFile';

export const adminCaController: Controller = async (app, { context, settings }) => {
  app.get(
    '/ca',
    {
      schema: {
        summary: 'A page of CAs, by number or by words',
        querystring: searchQuerySchema,
        response: { 200: caPageSchema },
      },
    },
    ({ query }) => searchCas(context, query),
  );

  app.get(
    '/ca-base',
    { schema: { summary: 'The CA base’s date and size', response: { 200: caBaseSchema } } },
    () => readCaBase(context),
  );

  app.post(
    '/ca-imports',
    {
      schema: {
        summary: 'Replace the CA base with the Ministry’s export',
        consumes: ['multipart/form-data'],
        response: { 200: caImportReportSchema },
      },
    },
    async (request) =>
      importCaUpload({
        path: await receiveFileOnDisk(request, CA_EXPORT_MAX_BYTES, CA_EXPORT_TOO_LARGE),
        databaseUrl: settings.DATABASE_URL,
        now: context.clock(),
      }),
  );
};
