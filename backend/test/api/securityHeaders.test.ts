import { expect } from 'vitest';
import { test } from '../support/apiTest';

test('every reply has security headers, and only a page may load anything', async ({ server }) => {
  const policies = {
    "default-src 'none';frame-ancestors 'none'": ['/nrs', '/news', '/ca/x', '/no-such-route'],
    "script-src 'self'": ['/admin/', '/admin/api/tasks', '/docs'],
  };
  for (const [policy, paths] of Object.entries(policies)) {
    for (const path of paths) {
      expect((await server.get(path)).headers, path).toMatchObject({
        'content-security-policy': expect.stringContaining(policy),
        'cross-origin-resource-policy': 'same-origin',
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
    }
  }
});
