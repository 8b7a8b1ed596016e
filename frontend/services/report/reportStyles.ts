import type { Markup } from './markup';

export const PAGE_MARGIN_PT = 40;

const BLUE = '#006AA1';
const RED = '#B3261E';
const GREEN = '#007A33';
const GREY = '#49454F';
const RULE = '#CAC4D0';

/** `footer` goes into a CSS string, so it must hold nothing that a user typed. */
export const reportStyles = (footer: string): Markup => ({
  source: `<style>
@page {
  size: A4; margin: ${PAGE_MARGIN_PT}pt;
  @bottom-left { content: "${footer}"; font: 8pt Helvetica, Arial, sans-serif; color: ${GREY}; }
  @bottom-right { content: "Página " counter(page) " de " counter(pages); font: 8pt Helvetica, Arial, sans-serif; color: ${GREY}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 1pt; font: 10pt/1.35 Helvetica, Arial, sans-serif; color: #1C1B1F; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid ${BLUE}; }
h1 { font-size: 20pt; line-height: 1.2; color: ${BLUE}; }
h2 { font-size: 12pt; color: ${BLUE}; margin: 16pt 0 6pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt; }
th, td { padding: 3pt 6pt 3pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${RULE}; }
thead th { border-bottom: 1pt solid ${GREY}; }
tr, .together { break-inside: avoid; page-break-inside: avoid; }
small, .muted { color: ${GREY}; }
small { display: block; font-size: 8pt; font-weight: normal; }
.typed { white-space: pre-wrap; }
.right { text-align: right; white-space: nowrap; }
.yes { color: ${GREEN}; }
.no { color: ${RED}; font-weight: bold; }
.na { color: ${GREY}; }
.facts td { font-size: 10pt; font-weight: bold; padding: 6pt 10pt 6pt 0; }
.figures { display: flex; border: 1pt solid ${RULE}; border-radius: 6pt; margin-bottom: 4pt; }
.figures div { flex: 1; padding: 8pt 4pt; text-align: center; font-size: 9pt; }
.figures div + div { border-left: 1pt solid ${RULE}; }
.figures b { display: block; font-size: 24pt; line-height: 1.15; }
.figures .score { color: ${BLUE}; }
.grades { display: flex; flex-wrap: wrap; align-items: baseline; gap: 6pt; margin: 10pt 0 4pt; font-size: 9pt; }
.grades span { padding: 2pt 7pt; border: 0.75pt solid ${GREY}; border-radius: 3pt; }
.sections { margin-top: 8pt; }
.sections td { vertical-align: middle; }
.bar { border: 0.75pt solid ${GREY}; }
.bar div { border-top: 6pt solid ${BLUE}; }
.finding { margin-top: 8pt; padding: 8pt 10pt; border: 0.75pt solid ${RULE}; border-left: 3pt solid ${RED}; border-radius: 3pt; }
.finding > * + *, .evidence > * + * { margin-top: 4pt; }
.finding h3 { display: flex; justify-content: space-between; gap: 12pt; font-size: 10pt; }
.grade { flex: none; font-size: 9pt; font-weight: normal; }
.evidence { margin-top: 8pt; }
.photos { display: flex; gap: 6pt; align-items: flex-start; padding-top: 2pt; }
.photos img { display: block; max-width: 32.4%; max-height: 210pt; }
.photos.few img { max-width: 49%; max-height: 180pt; }
.missing { width: 32.4%; padding: 36pt 0; text-align: center; color: ${GREY}; border: 0.75pt dashed ${GREY}; }
.plan td { height: 30pt; }
.plan td, .plan th { padding: 3pt 5pt; border: 0.5pt solid ${GREY}; }
.band { break-after: avoid; }
.band th { padding: 4pt; background: #E3EBF4; }
.closing { break-before: avoid; }
.signatures { display: flex; gap: 40pt; padding: 54pt 12pt 0; }
.signatures div { flex: 1; padding-top: 4pt; border-top: 0.75pt solid; text-align: center; }
</style>`,
});
