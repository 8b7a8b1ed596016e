import type { Controller } from '../controller';

export const adminPollsController: Controller = async () => {};
