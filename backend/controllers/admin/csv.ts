import {
  checklistCsvOptionsSchema,
  checklistTargetsSchema,
  CSV_TOO_LARGE,
  csvOutcomeSchema,
  csvPreviewSchema,
  MAX_CSV_BYTES,
  studyCsvOptionsSchema,
  studyCsvResourceSchema,
} from '@prumo/domain/dtos/csvImport';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { listChecklists } from '../../services/checklists';
import { importChecklistCsv, previewChecklistCsv } from '../../services/csv/checklistImport';
import { importStudyCsv, previewStudyCsv } from '../../services/csv/studyImport';
import type { Controller } from '../controller';

const MULTIPART_ENVELOPE_BYTES = 16 * 1024;

const consumes = ['multipart/form-data'];
const params = z.object({ resource: studyCsvResourceSchema });

async function fileOf(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = new Refusal('too_large', CSV_TOO_LARGE);
  const announced = Number(request.headers['content-length']);
  if (announced > MAX_CSV_BYTES + MULTIPART_ENVELOPE_BYTES) throw tooLarge;
  const bytes = await request
    .file({ limits: { fileSize: MAX_CSV_BYTES } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    });
  if (!bytes) throw new Refusal('invalid_request', 'O arquivo CSV não chegou. Envie-o de novo.');
  return bytes;
}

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

  app.get(
    '/csv/checklist-items/targets',
    {
      schema: {
        summary: 'The checklists that a CSV file can go into',
        response: { 200: checklistTargetsSchema },
      },
    },
    () => listChecklists(context),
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
