import { checklistInputSchema } from '@prumo/domain/models/checklist';
import { z } from 'zod';
import { publishChecklist } from '../checklists';
import type { ContentKind } from './contentKind';

const sectionedSchema = z.looseObject({
  sections: z.array(z.object({ title: z.string(), items: z.array(z.looseObject({})) })),
});

export const checklistContent: ContentKind = {
  folder: 'checklists',
  async store(context, records) {
    for (const { sections, ...checklist } of z.array(sectionedSchema).parse(records)) {
      const items = sections.flatMap(({ title, items }) =>
        items.map((item) => ({ ...item, section: title })),
      );
      await publishChecklist(context, checklistInputSchema.parse({ ...checklist, items }));
    }
  },
};
