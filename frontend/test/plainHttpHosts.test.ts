import books from '../../content/books/books.json';
import { expo } from '../app.json';

test('plain http is allowed to the hosts of the starter books, and to no other', () => {
  const [, { hosts }] = expo.plugins.find(([name]) => name === './plugins/withPlainHttpHosts');
  const needed = books
    .flatMap(({ pdfUrl, coverUrl }) => [pdfUrl, coverUrl])
    .filter((address) => address?.startsWith('http:'))
    .map((address) => new URL(address).hostname);
  expect(new Set(hosts)).toEqual(new Set(needed));
});
