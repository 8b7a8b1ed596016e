import { ANSWER_LABELS } from '@prumo/domain/models/audit';
import type { Report, ReportLine } from '@prumo/domain/rules/report';
import { actionPlanHtml, findingsHtml, otherPhotosHtml, type ReportPhotos } from './findingsHtml';
import { html } from './markup';
import { reportStyles } from './reportStyles';
import { identificationHtml, resultHtml } from './summaryHtml';

function checklistHtml({ sections, findings }: Report) {
  const findingLabels = new Map(findings.map(({ position, label }) => [position, label]));
  const row = ({ position, text, note, reference, answer }: ReportLine) =>
    html`<tr>
      <td>${position}</td>
      <td>
        ${text}${answer !== 'no' && note && html`<small class="typed">${`Observação: ${note}`}</small>`}
      </td>
      <td>${reference}</td>
      <td class="${answer}">
        ${answer && ANSWER_LABELS[answer]}<small>${findingLabels.get(position)}</small>
      </td>
    </tr>`;

  return html`<h2>Checklist completo</h2>
    <table>
      <thead>
        <tr>
          <th width="5%">Nº</th>
          <th>Item verificado</th>
          <th width="17%">Referência</th>
          <th width="14%">Resposta</th>
        </tr>
      </thead>
      ${sections.map(
        ({ title, lines }) =>
          html`<tr class="band">
              <th colspan="4">${title}</th>
            </tr>
            ${lines.map(row)}`,
      )}
    </table>`;
}

const signaturesHtml = ({ audit, code }: Report) =>
  html`<div class="closing together">
    <h2>Assinaturas</h2>
    <p>
      O relatório ${code}, revisão ${audit.revision}, registra o que foi observado nos itens acima,
      na data da inspeção. O checklist não esgota a ${audit.nrId} nem substitui o seu texto oficial.
    </p>
    <div class="signatures">
      <div>Responsável pela inspeção<small>${audit.auditor}</small></div>
      <div>Responsável pelo local<small>${audit.site}</small></div>
    </div>
  </div>`;

/** The whole report as one self-contained page with no script. */
export function reportHtml(report: Report, photos: ReportPhotos, issuedAt: Date): string {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <title>Relatório de inspeção ${report.code}</title>
        ${reportStyles(`Prumo · ${report.code} · Revisão ${report.audit.revision}`)}
      </head>
      <body>
        ${[
          identificationHtml(report, issuedAt),
          resultHtml(report),
          findingsHtml(report, photos),
          actionPlanHtml(report),
          checklistHtml(report),
          otherPhotosHtml(report, photos),
          signaturesHtml(report),
        ]}
      </body>
    </html>`.source;
}
