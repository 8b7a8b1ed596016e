import { createHash, randomUUID } from 'node:crypto';

const hashOf = (value) => createHash('sha1').update(JSON.stringify(value)).digest('hex');

/** The NR routes of a server, in memory. `intercept` can delay, drop or replace any reply. */
export function createNrServer(numbers = [6, 10, 35], bodyOf = (id) => `<h1>${id}</h1>`) {
  let data = { lastVersion: 0, nrs: {} };

  function correct(id, bodyMarkup) {
    Object.assign(data.nrs[id], {
      bodyMarkup,
      bodyHash: hashOf(bodyMarkup),
      version: ++data.lastVersion,
    });
  }

  for (const number of numbers) {
    const id = `NR-${number}`;
    data.nrs[id] = {
      id,
      number,
      title: 'Norma de exemplo',
      updatedAt: '2027-01-04',
      revoked: false,
      official: true,
      portaria: 'Portaria de exemplo',
      pageUrl: 'https://example.org/nr',
      pdfUrl: null,
      nextTextOn: null,
      changes: [],
    };
    correct(id, bodyOf(id));
  }

  function replyTo(path, knownEtag) {
    if (path !== '/nrs?body=false')
      return { status: 200, body: data.nrs[path.slice('/nrs/'.length)] };
    const body = Object.values(data.nrs).map(({ bodyMarkup, ...entry }) => entry);
    const etag = hashOf(body);
    return etag === knownEtag ? { status: 304, body: '', etag } : { status: 200, body, etag };
  }

  const server = {
    requests: [],
    intercept: undefined,
    async get(path, etag) {
      if (!path.startsWith('/nrs')) return { status: 404, body: '' };
      const reply = JSON.parse(JSON.stringify(replyTo(path, etag)));
      server.requests.push(`${path} ${reply.status}`);
      return (await server.intercept?.(path)) ?? reply;
    },
    post: async () => ({ status: 204, body: '' }),
    textOf: (id) => data.nrs[id].bodyMarkup,
    changeIds: () => Object.values(data.nrs).flatMap(({ changes }) => changes.map(({ id }) => id)),
    correct,
    change(id, bodyMarkup, summary = 'Alterado um item de exemplo') {
      correct(id, bodyMarkup);
      data.nrs[id].changes.push({ id: randomUUID(), date: '2027-01-07', summary });
      return { nrId: id, summary };
    },
    /** Gives the function that restores this backup. */
    backUp() {
      const saved = JSON.stringify(data);
      return () => void (data = JSON.parse(saved));
    },
  };
  return server;
}
