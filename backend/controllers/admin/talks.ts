import type { Controller } from '../controller';

export const adminTalksController: Controller = async () => {};
