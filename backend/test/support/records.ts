/** A valid record of each resource, visible at the test server's starting time. */
export const SAMPLE_RECORDS = {
  terms: { term: 'Termo de exemplo', definition: 'Definição de exemplo.' },
  tips: { topic: 'EPI', title: 'Dica de exemplo', body: 'Texto de exemplo.' },
  books: {
    title: 'Livro de exemplo',
    authors: '',
    year: null,
    summary: 'Resumo de exemplo.',
    pdfUrl: 'https://example.org/livro.pdf',
    coverUrl: null,
  },
  questions: {
    board: 'Banca de exemplo',
    exam: 'Prova de exemplo',
    year: 2026,
    topic: 'EPI',
    stem: 'Pergunta de exemplo?',
    options: ['Primeira', 'Segunda', 'Terceira', 'Quarta'],
    correctIndex: 2,
    explanation: '',
  },
  courses: {
    title: 'Curso de exemplo',
    summary: '',
    paid: false,
    lessons: [{ title: 'Aula de exemplo', body: 'Texto de exemplo.', videoUrl: null }],
  },
  'daily-talks': {
    date: '2027-01-07',
    title: 'DDS de exemplo',
    topic: 'Prevenção',
    minutes: 4,
    body: 'Texto de exemplo.',
  },
  news: {
    title: 'Notícia de exemplo',
    summary: 'Resumo de exemplo.',
    url: 'https://example.org/noticia',
    publishedAt: '2027-01-07T11:00:00.000Z',
  },
  vacancies: {
    role: 'Vaga de exemplo',
    city: 'Recife',
    state: 'PE',
    summary: 'Resumo de exemplo.',
    applyUrl: 'https://example.org/vaga',
    postedAt: '2027-01-07',
  },
  indicators: {
    group: 'Grupo de exemplo',
    label: 'Indicador de exemplo',
    value: 1234.5,
    unit: '',
    period: '2026',
    source: 'Fonte de exemplo',
    position: 1,
  },
  holidays: { date: '2036-01-02', name: 'Feriado de exemplo' },
};

/** Publishes the resource's sample, with any changes, through the admin API. */
export async function publishRecord(server, resource, changes = {}) {
  const editor = await server.editor();
  const record = { ...SAMPLE_RECORDS[resource], published: true, ...changes };
  const { status, body } = await editor.post(`/${resource}`, record);
  if (status !== 201) throw new Error(`${resource}: ${body.message}`);
  return body;
}

/** What a phone gets of the resource; of a paged one, the first page. */
export async function servedRecords(server, resource) {
  const { body } = await server.get(resource === 'questions' ? '/quiz' : `/${resource}`);
  return body.items ?? body;
}
