import { type AuditItem, auditItemSchema } from '@prumo/domain/models/audit';
import { z } from 'zod';
import { auditPaths } from '../../services/audits/auditFiles';
import { readStored } from '../../services/storedJson';
import { queries } from '../queries';

const itemsSchema = z.array(auditItemSchema);

export const auditQueries = queries.injectEndpoints({
  endpoints: (build) => ({
    auditItems: build.query<readonly AuditItem[], string>({
      query:
        (auditId) =>
        ({ files }) =>
          readStored(files, auditPaths(auditId).items, itemsSchema),
    }),
    photoUri: build.query<string | null, string>({
      query:
        (path) =>
        ({ files }) =>
          files.displayUri(path),
    }),
  }),
});

export const { useAuditItemsQuery, usePhotoUriQuery } = auditQueries;
