import { listChecklists } from '@prumo/backend/services/checklists';
import type { Context } from '@prumo/backend/services/context';
import {
  findStoredNr,
  isOfficial,
  putInForce,
  withNrsLocked,
} from '@prumo/backend/services/nrs/texts';
import type { ChecklistItem } from '@prumo/domain/models/checklist';
import { escapeHtml } from '@prumo/domain/rules/html';
import { nrAnchor } from '@prumo/domain/rules/nrAnchor';

const SAMPLED = ['NR-6', 'NR-10', 'NR-35'];

const LABEL =
  '<p><strong>Amostra, sem valor legal.</strong> No lugar de cada item estão as perguntas que os checklists fazem sobre ele.</p>';

const SHOWCASE = `<h2 id="exemplos">Exemplos de formatação</h2>
<p>Exemplo de trecho revogado: <del>estas palavras aparecem riscadas</del>.</p>
<p class="figure" data-page="1">Exemplo de figura: veja a página 1 do PDF oficial.</p>
<p>Exemplo de link: <a href="https://example.org/">example.org</a>.</p>
<table><tr><th>Tabela de exemplo</th><th>Faixa de exemplo</th><th>Área de exemplo</th><th>Observação de exemplo</th></tr>
<tr><td>Primeira linha</td><td>&lt; 1</td><td>2 m<sup>2</sup></td><td rowspan="2">Uma tabela larga rola para o lado.</td></tr>
<tr><td>Segunda linha</td><td>≥ 1</td><td>4 m<sup>2</sup></td></tr></table>`;

const naturalOrder = new Intl.Collator('pt-BR', { numeric: true });
const distinct = (texts: string[]) => [...new Set(texts)].sort(naturalOrder.compare);

const itemOf = ({ reference }: ChecklistItem) => reference.replace(/ ".*/, '');
const chapterOf = (item: string) => /^(Anexo \S+|\d+\.\d+)/.exec(item)?.[0] ?? item;

/** Has an anchor for every item that the NR's checklists cite, so that each reference opens. */
function sampleMarkup(title: string, questions: ChecklistItem[]) {
  const items = distinct(questions.map(itemOf));
  const idOf = (reference: string) => escapeHtml(nrAnchor(reference));

  function sectionOf(item: string) {
    const texts = questions.filter((question) => itemOf(question) === item).map(({ text }) => text);
    const lines = distinct(texts).map((text) => `\n<p class="alinea">${escapeHtml(text)}</p>`);
    return `<section id="${idOf(item)}"><p><strong>${escapeHtml(item)}</strong> Item de amostra:</p>${lines.join('')}</section>`;
  }

  const chapters = distinct(items.map(chapterOf)).flatMap((chapter) => [
    `<h2 id="${idOf(chapter)}">${escapeHtml(chapter)} (amostra)</h2>`,
    ...items.filter((item) => item !== chapter && chapterOf(item) === chapter).map(sectionOf),
  ]);
  return [`<h1>${escapeHtml(title)} (amostra)</h1>`, LABEL, ...chapters, SHOWCASE].join('\n');
}

/** A sample takes the summary's place, so the official text still arrives as the first, with no alert. */
export const addNrSamples = (context: Context) =>
  withNrsLocked(context, async (locked) => {
    const checklists = await listChecklists(locked);
    for (const id of SAMPLED) {
      const nr = await findStoredNr(locked, id);
      if (!nr || isOfficial(nr.current) || nr.current.sourceMarkup.includes(LABEL)) continue;
      const questions = checklists.filter(({ nrId }) => nrId === id).flatMap(({ items }) => items);
      const sourceMarkup = sampleMarkup(`${id} – ${nr.current.title}`, questions);
      await putInForce(locked, nr, { ...nr.current, sourceMarkup, corrections: {}, summary: null });
    }
  });
