import { type Report, reportFileName } from '@prumo/domain/rules/report';
import { auditPaths } from '../audits/auditFiles';
import { MAX_PHOTO_BYTES } from '../photos';
import type { Services } from '../services';
import type { ReportPhotos } from './findingsHtml';
import { reportHtml } from './reportHtml';

// Any mailbox takes a report with this much in photos. Android cannot print one with over 11 MB.
const MAX_TOTAL_BYTES = 30 * MAX_PHOTO_BYTES;

/** The photos as they are stored or, when together they are too heavy, each within an equal share. */
async function readPhotos({ files, photos }: Services, paths: string[]) {
  const jpegs: ReportPhotos = {};
  for (const path of paths) jpegs[path] = await files.readBase64(path);
  const bytesOf = (path: string) => ((jpegs[path]?.length ?? 0) * 3) / 4;
  if (paths.reduce((total, path) => total + bytesOf(path), 0) <= MAX_TOTAL_BYTES) return jpegs;

  const share = MAX_TOTAL_BYTES / paths.length;
  for (const path of paths) {
    const uri = bytesOf(path) > share && (await files.displayUri(path));
    if (uri) jpegs[path] = await photos.toReportJpeg(uri, share);
  }
  return jpegs;
}

/** Prints the report into its audit's folder, in place of any earlier one, and returns its path. */
export async function exportReport(services: Services, report: Report): Promise<string> {
  const photoPaths = Object.values(report.audit.remarks).flatMap(({ photoUris }) => photoUris);
  const photos = await readPhotos(services, photoPaths);

  const folder = auditPaths(report.audit.id).reports;
  const path = `${folder}/${reportFileName(report.audit)}`;
  await services.files.removeFolder(folder);
  await services.printer.printToPdf(reportHtml(report, photos, new Date()), path);
  return path;
}
