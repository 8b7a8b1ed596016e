import type { Controller } from './controller';

export const eventsController: Controller = async () => {};
