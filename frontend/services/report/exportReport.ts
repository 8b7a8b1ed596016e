import { type Report, reportFileName } from '@prumo/domain/rules/report';
import { auditPaths } from '../audits/auditFiles';
import type { Services } from '../services';
import type { ReportPhotos } from './findingsHtml';
import { reportHtml } from './reportHtml';

/** Prints the report into its audit's folder, in place of any earlier one, and returns its path. */
export async function exportReport({ files, printer }: Services, report: Report): Promise<string> {
  const photos: ReportPhotos = {};
  const photoPaths = Object.values(report.audit.remarks).flatMap(({ photoUris }) => photoUris);
  for (const path of photoPaths) photos[path] = await files.readBase64(path);

  const folder = auditPaths(report.audit.id).reports;
  const path = `${folder}/${reportFileName(report.audit)}`;
  await files.removeFolder(folder);
  await printer.printToPdf(reportHtml(report, photos, new Date()), path);
  return path;
}
