import type { Controller } from './controller';

export const nrsController: Controller = async () => {};
