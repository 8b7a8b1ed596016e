import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_REMARK } from '../models/audit';
import { buildReport, reportFileName } from '../rules/report';
import { finishedOf, sampleChecklist } from './support/audits';

const SEEDED = { seed: 35 };

const reportOf = (letters, changes?) =>
  buildReport(finishedOf(letters, changes), sampleChecklist(letters.length).items);

test('findings are numbered gravest first, in checklist order within a grade, ungraded last', () => {
  const { findings } = reportOf('nyynnyannn', {
    remarks: { 8: { ...EMPTY_REMARK, note: 'Solto\n\n' } },
  });
  expect(findings.map((nc) => [nc.label, nc.position, nc.infractionGrade, nc.note])).toEqual([
    ['NC 1', 4, 4, ''],
    ['NC 2', 9, 4, 'Solto'],
    ['NC 3', 8, 3, ''],
    ['NC 4', 1, 1, ''],
    ['NC 5', 5, null, ''],
    ['NC 6', 10, null, ''],
  ]);
});

test('each section has its own score', () => {
  const { sections } = reportOf('yyynaaaaaa' + 'aaaaaaaaaa' + 'n');
  expect(sections.map(({ title, totals }) => [title, totals.score])).toEqual([
    ['Seção 1', 75],
    ['Seção 2', null],
    ['Seção 3', 0],
  ]);
});

test('the sections hold every item once, and their counts add up to the totals', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[yna]{11,60}$/), (letters) => {
      const { sections, totals, findings } = reportOf(letters);
      const positions = sections.flatMap(({ lines }) => lines.map(({ position }) => position));
      expect(positions).toEqual([...letters].map((_, index) => index + 1));
      for (const answer of ['yes', 'no', 'na']) {
        expect(sections.reduce((sum, part) => sum + part.totals[answer], 0)).toBe(totals[answer]);
      }
      expect(findings).toHaveLength(letters.replace(/[ya]/g, '').length);
    }),
    SEEDED,
  );
});

test.each([
  ['Obra São João', 'Inspecao_NR-35_Obra-Sao-Joao_2027-01-07.pdf'],
  ['A&B / Galpão 2', 'Inspecao_NR-35_A-B-Galpao-2_2027-01-07.pdf'],
  ['../../Fundição', 'Inspecao_NR-35_Fundicao_2027-01-07.pdf'],
  ['🏗️', 'Inspecao_NR-35_2027-01-07.pdf'],
])('the report of "%s" is named %s', (site, name) => {
  expect(reportFileName(finishedOf('y', { site }))).toBe(name);
});

test('any site gives a name that every file system takes', () => {
  const sites = ['binary', 'binary-ascii'].map((unit) => fc.string({ unit, maxLength: 80 }));
  fc.assert(
    fc.property(fc.oneof(...sites), (site) => {
      expect(reportFileName(finishedOf('y', { site }))).toMatch(/^[\w-]{1,120}\.pdf$/);
    }),
    SEEDED,
  );
});
