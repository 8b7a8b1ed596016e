import type { Controller } from './controller';

export const caController: Controller = async () => {};
