import {
  checklistCsvOptionsSchema,
  CSV_MAX_BYTES,
  CSV_TOO_LARGE,
  csvOutcomeSchema,
  csvPreviewSchema,
  studyCsvOptionsSchema,
  studyCsvResourceSchema,
} from '@prumo/domain/dtos/csvImport';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { importChecklistCsv, previewChecklistCsv } from '../../services/csv/checklistImport';
import { importStudyCsv, previewStudyCsv } from '../../services/csv/studyImport';
import type { Controller } from '../controller';
import { receiveFile } from './receiveFile';

const consumes = ['multipart/form-data'];
const params = z.object({ resource: studyCsvResourceSchema });

const fileOf = (request: FastifyRequest) => receiveFile(request, CSV_MAX_BYTES, CSV_TOO_LARGE);

export const adminCsvController: Controller = async (app, { context }) => {
  app.post(
    '/csv/:resource/preview',
    {
      schema: {
        summary: 'What a CSV file of questions, tips or terms would add',
        consumes,
        params,
        response: { 200: csvPreviewSchema },
      },
    },
    async (request) => previewStudyCsv(context, request.params.resource, await fileOf(request)),
  );

  app.post(
    '/csv/:resource',
    {
      schema: {
        summary: 'Add the new questions, tips or terms of a CSV file',
        consumes,
        params,
        querystring: studyCsvOptionsSchema,
        response: { 200: csvOutcomeSchema },
      },
    },
    async (request) =>
      importStudyCsv(context, request.params.resource, await fileOf(request), request.query),
  );

  app.post(
    '/csv/checklist-items/preview',
    {
      schema: {
        summary: 'What a CSV file of items would change in a checklist',
        consumes,
        querystring: checklistCsvOptionsSchema,
        response: { 200: csvPreviewSchema },
      },
    },
    async (request) => previewChecklistCsv(context, await fileOf(request), request.query),
  );

  app.post(
    '/csv/checklist-items',
    {
      schema: {
        summary: 'Publish a checklist, or its next version, from a CSV file',
        consumes,
        querystring: checklistCsvOptionsSchema,
        response: { 200: csvOutcomeSchema },
      },
    },
    async (request) => importChecklistCsv(context, await fileOf(request), request.query),
  );
};
