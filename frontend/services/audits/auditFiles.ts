import { FOLDERS } from '../fileStore';

/** Where an audit's parts are kept. Only `record` changes with each tap, or is read at launch. */
export function auditPaths(id: string) {
  const folder = `${FOLDERS.auditFiles}/${id}`;
  return {
    record: `${FOLDERS.audits}/${id}.json`,
    folder,
    items: `${folder}/checklist.json`,
    copies: `${folder}/copies`,
    photos: `${folder}/photos`,
    reports: `${folder}/reports`,
  };
}
