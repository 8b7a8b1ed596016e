import { itemAnswered } from '../../store/audits/auditsSlice';
import { createAudit } from '../../store/audits/auditThunks';
import { attachPhotos } from '../../store/audits/photoThunks';
import { saveNow } from '../../store/store';
import { answersOf, sampleChecklist, SAMPLE_DETAILS } from '../../../domain/test/support/audits';
import { picker } from './native/imagePicker';

/** Starts and saves an audit with one item for each letter, and gives its ID. */
export async function savedAudit(store, letters = '...', details = {}) {
  const auditId = await store.dispatch(
    createAudit(sampleChecklist(letters.length), { ...SAMPLE_DETAILS, ...details }),
  );
  answersOf(letters).forEach(
    (answer, index) => answer && store.dispatch(itemAnswered({ auditId, index, answer })),
  );
  await store.dispatch(saveNow());
  return auditId;
}

/** Picks the files for an audit's first item, and gives the problem if there is one. */
export function pickPhotos(store, auditId, files, source = 'gallery') {
  picker.choice = files;
  return store.dispatch(attachPhotos({ auditId, index: 0 }, source));
}

export const photoPaths = (store, auditId) =>
  Object.values(store.getState().audits[auditId].remarks).flatMap(({ photoUris }) => photoUris);
