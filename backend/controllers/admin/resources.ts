import type { Controller } from '../controller';

export const adminResourcesController: Controller = async () => {};
