import type { Controller } from '../controller';

export const adminCaController: Controller = async () => {};
