import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { validRequests } from './validRequests';

const JSON_TYPE = { 'content-type': 'application/json' };
const WRONG_IN_URL = ['a\0b', '9'.repeat(3000)];
const WRONG_IN_PLACE_OF = {
  string: [42, { a: 1 }, 'a\0b', 'x'.repeat(100_000)],
  number: ['muitos', { a: 1 }, 1e300],
  boolean: ['sim', { a: 1 }],
  object: [true],
};

let server, editor, routes;
let requestsSent = 0;

beforeAll(async () => {
  server = await startTestServer({ content: true });
  editor = await server.editor();
  const valid = await validRequests(server);
  routes = Object.entries((await server.get('/openapi.json')).body.paths)
    .filter(([path]) => !path.endsWith('/logout'))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
        const schema = requestBody?.content['application/json']?.schema;
        if (schema || path.includes('{')) expect(valid).toHaveProperty([path]);
        return { method, path, parameters, schema, ...valid[path] };
      }),
    );
});
afterAll(() => server.stop());

async function send(route, { params, query, payload = route.schema && route.body, headers }) {
  const values = { ...route.params, ...params };
  const url = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(values[name]));
  // Each comes from an address of its own, so that no rate limit answers in the route's place.
  const remoteAddress = `10.0.${(requestsSent += 1) >> 8}.${requestsSent % 256}`;
  const request = { method: route.method, url, query, payload };
  const reply = await server.app.inject({
    ...request,
    remoteAddress,
    headers: { ...editor.headers, ...headers },
  });
  return {
    reply,
    label: [route.method, url, JSON.stringify(query), payload].join(' ').slice(0, 1000),
  };
}

async function expectRefusal(route, request) {
  const { reply, label } = await send(route, request);
  expect.soft(`${reply.statusCode} ${reply.body}`, label).toMatch(/^4\d\d .*"message":"[^"]/);
}

/** Each part of a body that its schema describes, with a function that puts something else there. */
function* placesIn(value, schema, replace = (other) => other) {
  yield { value, replace };
  if (Array.isArray(value) && value.length > 0) {
    yield* placesIn(value[0], schema.items, (other) => replace(value.with(0, other)));
  }
  for (const [key, part] of Object.entries(schema.properties ?? {})) {
    if (key in value)
      yield* placesIn(value[key], part, (other) => replace({ ...value, [key]: other }));
  }
}

const placesOf = ({ body, schema }) => (schema ? [...placesIn(body, schema)] : []);
const asJson = (body) => ({ payload: JSON.stringify(body), headers: JSON_TYPE });

test('a wrong type, a NUL, a huge number or a huge text in any field is refused', async () => {
  for (const route of routes) {
    for (const { value, replace } of placesOf(route)) {
      for (const wrong of WRONG_IN_PLACE_OF[typeof value])
        await expectRefusal(route, asJson(replace(wrong)));
    }
  }
  expect(requestsSent).toBeGreaterThan(500);
});

test('a NUL or a huge number in any address is refused', async () => {
  for (const route of routes) {
    for (const { name, in: place } of route.parameters) {
      for (const wrong of WRONG_IN_URL) {
        await expectRefusal(route, { [place === 'path' ? 'params' : 'query']: { [name]: wrong } });
      }
    }
  }
});

test('a broken, oversized or foreign body is refused by every route that takes one', async () => {
  const bodies = [
    { payload: '{"cut', headers: JSON_TYPE },
    { payload: ' '.repeat(20_000_000), headers: JSON_TYPE },
    { payload: '<a/>', headers: { 'content-type': 'application/xml' } },
    { payload: 'texto', headers: { 'content-type': 'multipart/form-data' } },
    { payload: '--x\r\ncut', headers: { 'content-type': 'multipart/form-data; boundary=x' } },
  ];
  for (const route of routes.filter(({ method }) => method === 'post' || method === 'put')) {
    for (const body of bodies) await expectRefusal(route, body);
  }
});

test('no generated value, anywhere, makes the server fail', async () => {
  const awkward = fc.constantFrom(
    '\ud800',
    '',
    "';--",
    '%',
    '0000-00-00',
    2 ** 31,
    -1,
    0.5,
    2 ** 53 - 1,
  );
  const anyValue = fc.oneof(awkward, fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }));
  let seed = 500;

  for (const route of routes) {
    const requestsWith = [
      ...placesOf(route).map(
        ({ replace }) =>
          (value) =>
            asJson(replace(value)),
      ),
      ...route.parameters.map(({ name, in: place }) => (value) => ({
        [place === 'path' ? 'params' : 'query']: { [name]: JSON.stringify(value) },
      })),
    ];
    for (const requestWith of requestsWith) {
      for (const value of fc.sample(anyValue, { seed: seed++, numRuns: 12 })) {
        const { reply, label } = await send(route, requestWith(value));
        if (!reply.body.includes('ca_base_unavailable'))
          expect.soft(reply.statusCode, label).toBeLessThan(500);
      }
    }
  }
});
