import { describe, expect, it } from 'vitest';
import { pageBreak } from '../support/nrPdf';
import { markupOf } from './drawings';

const idsIn = (markup: string) => markup.match(/(?<= id=")[^"]+/g);

describe("an NR's items", () => {
  it('gives chapters as headings and each item as a block with its lists', async () => {
    const markup = await markupOf(
      '35.1 **Objetivo**',
      '35.1.1 A horta deve ter:',
      'a) canteiros, com:',
      'I. alface; e',
      'II - couve.',
      '35.1.2 O portão fica fechado.',
    );
    expect(markup).toBe(
      '<h2 id="item-35.1">35.1 Objetivo</h2>' +
        '<section id="item-35.1.1"><p><strong>35.1.1</strong> A horta deve ter:</p>' +
        '<p class="alinea">a) canteiros, com:</p>' +
        '<p class="inciso">I. alface; e</p><p class="inciso">II - couve.</p></section>' +
        '<section id="item-35.1.2"><p><strong>35.1.2</strong> O portão fica fechado.</p></section>',
    );
  });

  it('reads numbers however they are written, in the order of the original', async () => {
    const markup = await markupOf(
      '35.7. **Rega**',
      '35.12 - **Poda**',
      '35.12.4.4.2.1 Um.',
      '35.12.2 Dois.',
    );
    expect(idsIn(markup)).toEqual([
      'item-35.7',
      'item-35.12',
      'item-35.12.4.4.2.1',
      'item-35.12.2',
    ]);
  });

  it('joins a sentence that a footer and a page number cut', async () => {
    const markup = await markupOf('35.1.1 A rega é feita pela', pageBreak, 'manhã.');
    expect(markup).toBe(
      '<section id="item-35.1.1"><p><strong>35.1.1</strong> A rega é feita pela manhã.</p></section>',
    );
  });

  it.each([
    ['a cross-reference', 'conforme o item\n35.4.2 desta norma.', 'item 35.4.2 desta'],
    ['a hyphen', 'junto ao guarda-\ncorpo da horta.', 'guarda-corpo'],
    ['a dash', 'no Livro da Horta\n- LH, a lápis.', 'Horta - LH'],
  ])('reads on where a line wraps at %s', async (_, ending, joined) => {
    const markup = await markupOf(
      `35.1.1 A rega de cada um dos canteiros deve ser anotada ${ending}`,
    );
    expect(markup).toContain(joined);
    expect(idsIn(markup)).toEqual(['item-35.1.1']);
  });

  it('anchors the chapters and not their SUMÁRIO, in annexes too', async () => {
    const markup = await markupOf(
      ...['**SUMÁRIO**', '35.1 Objetivo', '35.2 Rega', 'Anexo II - Pomares'],
      ...['35.1 **Objetivo**', '35.2 **Rega**', '**ANEXO II**', '**POMARES**'],
      ...['Sumário', '1. Objetivo', '1. **Objetivo**', '1.1 Vale para os pomares.'],
    );
    expect(idsIn(markup)).toEqual([
      'item-35.1',
      'item-35.2',
      'anexo-ii',
      'anexo-ii-1',
      'anexo-ii-1.1',
    ]);
    expect(markup).toContain('<h2 id="anexo-ii">ANEXO II - POMARES</h2>');
    expect(markup).toContain('<h3 id="anexo-ii-1">1. Objetivo</h3>');
    expect(markup.match(/class="contents"/g)).toHaveLength(6);
  });

  it('does not take a rule with subitems for a chapter', async () => {
    const markup = await markupOf('**ANEXO I**', '1. Cabe ao caseiro regar.', '1.1 De manhã.');
    expect(markup).toContain('<section id="anexo-i-1">');
  });

  it('gives a repeated number to the wording in force', async () => {
    const markup = await markupOf('~~35.1.1 Regar à noite.~~', '35.1.1 Regar de manhã.');
    expect(idsIn(markup)).toEqual(['item-35.1.1_2', 'item-35.1.1']);
  });
});
