import type { Controller } from '../controller';

export const adminChecklistsController: Controller = async () => {};
