import { RESOURCE_INPUTS } from '@prumo/domain/dtos/resources';
import books from '../../content/books/books.json';
import { expo } from '../app.json';

const [, { hosts }] = expo.plugins.find(([name]) => name === './plugins/withPlainHttpHosts');

function releaseReaches(address) {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || hosts.includes(hostname);
}

test('a release reaches every starter book', () => {
  expect(books.filter(({ pdfUrl }) => !releaseReaches(pdfUrl))).toEqual([]);
});

test.each([...hosts, 'www.fundacentro.gov.br', 'example.org'])(
  'the admin takes a plain-http book at %s only if a release reaches it',
  (host) => {
    const pdfUrl = `http://${host}/livro.pdf`;
    const { success } = RESOURCE_INPUTS.books.safeParse({ ...books[0], pdfUrl });
    expect(success).toBe(releaseReaches(pdfUrl));
  },
);
