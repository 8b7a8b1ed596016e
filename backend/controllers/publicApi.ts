import { caController } from './ca';
import { checklistsController } from './checklists';
import type { Controller } from './controller';
import { eventsController } from './events';
import { healthController } from './health';
import { nrsController } from './nrs';
import { pollsController } from './polls';
import { resourcesController } from './resources';
import { talksController } from './talks';

const CONTROLLERS = [
  healthController,
  checklistsController,
  pollsController,
  talksController,
  nrsController,
  resourcesController,
  caController,
  eventsController,
];

/** What phones call, with no sign-in. */
export const publicApi: Controller = async (app, options) => {
  for (const controller of CONTROLLERS) await app.register(controller, options);
};
