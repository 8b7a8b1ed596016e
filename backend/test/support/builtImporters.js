import { register } from 'node:module';
import { argv } from 'node:process';
import { isMainThread } from 'node:worker_threads';

// A server under test forks `services/…/<name>.process.ts`. Preloaded, this runs the built one.
const IMPORTER = /services\/\w+\/(\w+\.process)\.ts$/;

export const resolve = (specifier, context, next) =>
  next(specifier.replace(IMPORTER, 'dist/$1.js'), context);

if (isMainThread && argv[1].endsWith('.process.ts')) register(import.meta.url);
