import type { Controller } from './controller';

export const pollsController: Controller = async () => {};
