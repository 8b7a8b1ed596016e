import { formatScore } from '@prumo/domain/rules/audit';
import { formatDay, formatLocalDay, timeOf } from '@prumo/domain/rules/dates';
import {
  type Finding,
  formatGrade,
  type Report,
  type ReportSection,
} from '@prumo/domain/rules/report';
import { html } from './markup';

const fact = (label: string, value: string, span = 1) =>
  html`<td colspan="${span}"><small>${label}</small>${value}</td>`;

export function identificationHtml({ audit, code }: Report, issuedAt: Date) {
  return html`<header>
      <div>
        <h1>Relatório de inspeção</h1>
        <p>${audit.nrId} · ${audit.checklistTitle}</p>
      </div>
      <p class="right"><b>${code}</b><br />Revisão ${audit.revision}</p>
    </header>
    <table class="facts">
      <tr>
        ${fact('Local', audit.site, 2)} ${fact('Data da inspeção', formatDay(audit.date))}
      </tr>
      <tr>
        ${fact('Auditor', audit.auditor || 'Não informado')}
        ${fact('Checklist', `${audit.nrId}, versão ${audit.checklistVersion}`)}
        ${fact('Emitido em', `${formatLocalDay(issuedAt)}, ${timeOf(issuedAt)}`)}
      </tr>
    </table>`;
}

const figure = (count: number, one: string, many: string, look = '') =>
  html`<div><b class="${look}">${count}</b> ${count === 1 ? one : many}</div>`;

function sectionRow({ title, totals: { yes, no, na, score } }: ReportSection) {
  const bar = html`<div class="bar"><div style="width: ${score}%"></div></div>`;
  return html`<tr>
    <td>${title}</td>
    <td>${score === null ? html`<span class="muted">Não se aplica</span>` : bar}</td>
    <td class="right"><b>${formatScore(score)}</b></td>
    <td class="right">${yes}</td>
    <td class="right ${no > 0 && 'no'}">${no}</td>
    <td class="right">${na}</td>
  </tr>`;
}

function gradesHtml(findings: Finding[]) {
  const grades = findings.map(({ infractionGrade }) => infractionGrade);
  const counts = [...new Set(grades)].map(
    (grade) =>
      html`<span
        >${formatGrade(grade)}: <b>${grades.filter((other) => other === grade).length}</b></span
      >`,
  );
  return html`<div class="together">
    <p class="grades"><b>Não conformidades por gravidade</b> ${counts}</p>
    <small
      >O grau é o da infração no Anexo II da NR-28, de 4 (mais grave) a 1.
      ${grades.includes(null) && 'A falta de grau não diminui o risco de um item.'}</small
    >
  </div>`;
}

export function resultHtml({ totals, sections, findings }: Report) {
  return html`<h2>Resultado</h2>
    <div class="figures">
      <div><b class="score">${formatScore(totals.score)}</b> de conformidade</div>
      ${figure(totals.no, 'não conformidade', 'não conformidades', totals.no > 0 ? 'no' : '')}
      ${figure(totals.yes, 'item conforme', 'itens conformes')}
      ${figure(totals.na, 'não se aplica', 'não se aplicam')}
    </div>
    <small
      >Conformidade = conformes (C) ÷ (conformes + não conformes, NC). Os itens N/A ficam fora da
      conta.</small
    >
    <table class="sections">
      <thead>
        <tr>
          <th>Seção</th>
          <th width="26%">Conformidade</th>
          <th width="8%"></th>
          <th width="7%" class="right">C</th>
          <th width="7%" class="right">NC</th>
          <th width="7%" class="right">N/A</th>
        </tr>
      </thead>
      ${sections.map(sectionRow)}
    </table>
    ${findings.length > 0 && gradesHtml(findings)}`;
}
