import type { Controller } from './controller';

export const talksController: Controller = async () => {};
