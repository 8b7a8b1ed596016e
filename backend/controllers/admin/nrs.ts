import type { Controller } from '../controller';

export const adminNrsController: Controller = async () => {};
