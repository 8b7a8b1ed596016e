import type { Controller } from '../controller';

export const adminEventsController: Controller = async () => {};
