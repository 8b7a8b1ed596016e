import { pageOf, pageQuerySchema } from '@prumo/domain/dtos/page';
import {
  dailyTalkSchema,
  holidaySchema,
  indicatorSchema,
  newsSchema,
  vacancySchema,
} from '@prumo/domain/models/fieldwork';
import {
  bookSchema,
  courseSchema,
  questionSchema,
  termSchema,
  tipSchema,
} from '@prumo/domain/models/study';
import { z } from 'zod';
import { tableStamp } from '../data/tableStamp';
import { RESOURCES } from '../services/resources/catalogue';
import { listCurrentDailyTalks } from '../services/resources/dailyTalks';
import { listPublished, readNewsPage, readVacancyPage } from '../services/resources/readRecords';
import type { Controller } from './controller';
import type { Load } from './replyCache';

const WHOLE_LISTS = [
  ['/terms', 'terms', termSchema],
  ['/tips', 'tips', tipSchema],
  ['/books', 'books', bookSchema],
  ['/quiz', 'questions', questionSchema],
  ['/courses', 'courses', courseSchema],
  ['/indicators', 'indicators', indicatorSchema],
  ['/holidays', 'holidays', holidaySchema],
] as const;

const PAGED_LISTS = [
  ['/news', 'A page of news, newest first', newsSchema, readNewsPage],
  ['/vacancies', 'A page of the last 30 days’ vacancies', vacancySchema, readVacancyPage],
] as const;

export const resourcesController: Controller = async (app, { context, cache }) => {
  function serveList(path: string, summary: string, item: z.ZodType, load: Load, loadStamp?: Load) {
    const list = z.array(item);
    app.get(path, { schema: { summary, response: { 200: list } } }, (_request, reply) =>
      cache.send(reply, path, async () => list.parse(await load()), loadStamp),
    );
  }

  for (const [path, name, item] of WHOLE_LISTS) {
    const loadStamp = () => tableStamp(context.db, RESOURCES[name].table);
    serveList(path, `The published ${name}`, item, () => listPublished(context, name), loadStamp);
  }

  serveList('/daily-talks', 'The current daily talk and the coming week’s', dailyTalkSchema, () =>
    listCurrentDailyTalks(context),
  );

  for (const [path, summary, item, readPage] of PAGED_LISTS) {
    const pageSchema = pageOf(item);
    const schema = { summary, querystring: pageQuerySchema, response: { 200: pageSchema } };
    app.get(path, { schema }, ({ query: { page } }, reply) =>
      cache.send(reply, `${path} ${page}`, async () =>
        pageSchema.parse(await readPage(context, page)),
      ),
    );
  }
};
