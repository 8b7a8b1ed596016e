import { finishAudit, startAudit } from '../../rules/audit';

export const SAMPLE_DETAILS = { site: 'Obra São João', auditor: null, date: '2027-01-07' };

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** Ten items a section. The grades run 1, 2, 3, 4 and none. */
export const sampleChecklist = (length) => ({
  id: idOf(0),
  nrId: 'NR-35',
  title: 'Checklist de exemplo',
  version: 1,
  items: Array.from({ length }, (_, index) => ({
    id: idOf(index + 1),
    checklistId: idOf(0),
    order: index + 1,
    section: `Seção ${Math.floor(index / 10) + 1}`,
    text: `Pergunta de exemplo ${index + 1}?`,
    reference: `Exemplo ${index + 1}`,
    infractionCode: null,
    infractionGrade: (index + 1) % 5 || null,
  })),
});

/** One letter an item: y for compliant, n for non-compliant, a for N/A, and a dot for no answer. */
export const answersOf = (letters) =>
  [...letters].map((letter) => ({ y: 'yes', n: 'no', a: 'na' })[letter] ?? null);

export const draftOf = (letters, changes = {}) => ({
  ...startAudit(idOf(0), sampleChecklist(letters.length), SAMPLE_DETAILS, new Date(0)),
  answers: answersOf(letters),
  ...changes,
});

export const finishedOf = (letters, changes = {}) => finishAudit(draftOf(letters, changes));
