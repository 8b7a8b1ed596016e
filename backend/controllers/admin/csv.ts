import type { Controller } from '../controller';

export const adminCsvController: Controller = async () => {};
