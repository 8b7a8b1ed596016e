import { RESOURCE_INPUTS, RESOURCE_NAMES, type ResourceName } from '@prumo/domain/dtos/resources';
import { z } from 'zod';
import { scheduleDailyTalks } from '../resources/dailyTalks';
import { addPublishedRecords } from '../resources/writeRecords';
import type { ContentKind } from './contentKind';

const undatedTalksSchema = z.array(RESOURCE_INPUTS['daily-talks'].omit({ date: true }));

/** Publishes the records as they are. A daily talk comes without a date, and is given one. */
export const contentKindOf = (name: ResourceName): ContentKind => ({
  folder: name,
  store: (context, records) =>
    name === 'daily-talks'
      ? scheduleDailyTalks(context, undatedTalksSchema.parse(records))
      : addPublishedRecords(context, name, z.array(RESOURCE_INPUTS[name]).parse(records)),
});

// News and vacancies go stale, so none come with the product.
export const resourceContent = RESOURCE_NAMES.filter(
  (name) => name !== 'news' && name !== 'vacancies',
).map(contentKindOf);
