import { RESOURCE_NAMES } from '@prumo/domain/dtos/resources';
import { expect } from 'vitest';
import { loadContent } from '../services/content/loadContent';
import { test } from './support/apiTest';
import { publishRecord } from './support/records';

test('each resource is published, found and served', async ({ server }) => {
  const editor = await server.editor();
  for (const name of RESOURCE_NAMES) {
    await publishRecord(server, name);
    expect((await editor.get(`/${name}?search=EX%C3%89MPLO`)).body.total, name).toBe(1);
    const { body } = await server.get(name === 'questions' ? '/quiz' : `/${name}`);
    expect(body.items ?? body, name).toHaveLength(1);
  }
  expect((await editor.get('/terms?search=definicao')).body.total).toBe(1);
  expect(await loadContent(server.context)).toMatchObject({ 'daily-talks': 40 });
  expect((await server.get('/openapi.json')).status).toBe(200);
});
