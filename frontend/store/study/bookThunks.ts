import type { Book } from '@prumo/domain/models/study';
import { withoutAccents } from '@prumo/domain/rules/text';
import { type DownloadProgress, NotPdfError } from '../../services/downloader';
import { FOLDERS } from '../../services/fileStore';
import type { AppThunk } from '../store';
import { downloadAdvanced, downloadEnded } from './bookDownloadsSlice';
import { bookRemoved, bookStored } from './booksSlice';

export type BookProblem = 'notPdf' | 'notDownloaded' | 'fileLost' | 'notOpened' | 'notRemoved';

export type BookWork = AppThunk<Promise<BookProblem | undefined>>;

const cancellers = new Map<string, AbortController>();

const folderOf = (id: string) => `${FOLDERS.books}/${id}`;

// The phone's viewer shows the file's name as the title.
const pathOf = ({ id, title }: Book) =>
  `${folderOf(id)}/${withoutAccents(title).match(/\w+/g)?.join('-') ?? 'Livro'}.pdf`;

export const removeBook =
  (id: string): BookWork =>
  async (dispatch, _getState, { files }) => {
    try {
      await files.removeFolder(folderOf(id));
      dispatch(bookRemoved(id));
    } catch {
      return 'notRemoved';
    }
  };

export const downloadBook =
  (book: Book): BookWork =>
  async (dispatch, getState, { downloader, files, saveNow }) => {
    const { id, pdfUrl } = book;
    if (getState().bookDownloads[id]) return;
    const canceller = new AbortController();
    const { signal } = canceller;
    const onProgress = (progress: DownloadProgress) =>
      dispatch(downloadAdvanced({ id, ...progress }));
    cancellers.set(id, canceller);
    onProgress({ bytesWritten: 0, totalBytes: 0 });
    try {
      const localPath = pathOf(book);
      await downloader.downloadPdf(pdfUrl, localPath, { signal, onProgress });
      if (signal.aborted) return await dispatch(removeBook(id));
      dispatch(bookStored({ ...book, localPath, bytes: await files.sizeOf(folderOf(id)) }));
      await saveNow();
    } catch (error) {
      if (!signal.aborted) return error instanceof NotPdfError ? 'notPdf' : 'notDownloaded';
    } finally {
      cancellers.delete(id);
      dispatch(downloadEnded(id));
    }
  };

export const cancelBookDownload = (id: string) => cancellers.get(id)?.abort();

export const openBook =
  (id: string): BookWork =>
  async (dispatch, getState, { files, sharing }) => {
    const book = getState().books[id];
    try {
      if (!book || (await files.list(folderOf(id))).length === 0) {
        dispatch(bookRemoved(id));
        return 'fileLost';
      }
      await sharing.openFile(book.localPath, 'pdf');
    } catch {
      return 'notOpened';
    }
  };
