import type { Controller } from './controller';

export const resourcesController: Controller = async () => {};
