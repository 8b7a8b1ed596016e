import { ANSWER_LABELS, MAX_PHOTOS } from '@prumo/domain/models/audit';
import { formatDay } from '@prumo/domain/rules/dates';
import {
  type Finding,
  formatGrade,
  type Report,
  type ReportLine,
} from '@prumo/domain/rules/report';
import { html, type Markup } from './markup';

/** Each photo's JPEG in base64 by its path, or null when its file is gone. */
export type ReportPhotos = Record<string, string | null>;

// iOS prints no file:// image, so photos travel inside the page.
function photosHtml({ photoUris, position }: ReportLine, photos: ReportPhotos) {
  const images = photoUris.map((path) =>
    photos[path]
      ? html`<img alt="Foto do item ${position}" src="data:image/jpeg;base64,${photos[path]}" />`
      : html`<p class="missing">Foto indisponível</p>`,
  );
  return (
    images.length > 0 &&
    html`<div class="photos ${images.length < MAX_PHOTOS && 'few'}">${images}</div>`
  );
}

// WebKit ignores `break-after`, so a heading is boxed with its first block to stay on its page.
const headed = (heading: Markup, [first, ...rest]: Markup[]) =>
  html`<div class="together">${heading}${first}</div>
    ${rest}`;

function findingHtml(finding: Finding, nrId: string, photos: ReportPhotos) {
  const { label, reference, infractionGrade, infractionCode, position, section, text, note } =
    finding;
  return html`<section class="finding together">
    <h3>
      <span><span class="no">${label}</span> · ${nrId}, ${reference}</span>
      <span class="grade"
        ><b>${formatGrade(infractionGrade)}</b
        >${infractionCode && ` · código ${infractionCode}`}</span
      >
    </h3>
    <small>Item ${position} do checklist · ${section}</small>
    <p>${text} <b>${ANSWER_LABELS.no}.</b></p>
    ${note && html`<p><b>Observação:</b> <span class="typed">${note}</span></p>`}
    ${photosHtml(finding, photos)}
  </section>`;
}

export function findingsHtml({ audit, findings }: Report, photos: ReportPhotos) {
  const heading = html`<h2>Não conformidades</h2>`;
  if (findings.length === 0) {
    return headed(heading, [
      html`<p>Nenhuma não conformidade foi registrada nos itens verificados.</p>`,
    ]);
  }
  return headed(
    heading,
    findings.map((finding) => findingHtml(finding, audit.nrId, photos)),
  );
}

export function actionPlanHtml({ findings }: Report) {
  const rows = findings.map(
    ({ label, reference, text, action, responsible, dueDate }) =>
      html`<tr>
        <td><b>${label}</b> · ${reference}<small>${text}</small></td>
        <td><span class="typed">${action}</span></td>
        <td>${responsible}</td>
        <td>${formatDay(dueDate)}</td>
      </tr>`,
  );
  return (
    rows.length > 0 &&
    html`<h2>Plano de ação</h2>
      <table class="plan">
        <thead>
          <tr>
            <th width="32%">Não conformidade</th>
            <th>Ação corretiva</th>
            <th width="18%">Responsável</th>
            <th width="12%">Prazo</th>
          </tr>
        </thead>
        ${rows}
      </table>`
  );
}

/** Photos taken of items that are not findings. */
export function otherPhotosHtml({ sections }: Report, photos: ReportPhotos) {
  const blocks = sections
    .flatMap(({ lines }) => lines)
    .filter(({ answer, photoUris }) => answer !== 'no' && photoUris.length > 0)
    .map(
      (line) =>
        html`<section class="evidence together">
          <p>
            <b>Item ${line.position} · ${line.answer && ANSWER_LABELS[line.answer]}.</b>
            ${line.text}
          </p>
          ${photosHtml(line, photos)}
        </section>`,
    );
  return blocks.length > 0 && headed(html`<h2>Outros registros fotográficos</h2>`, blocks);
}
