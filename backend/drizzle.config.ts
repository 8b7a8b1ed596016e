import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './data/tables',
  out: './migrations',
  casing: 'snake_case',
});
