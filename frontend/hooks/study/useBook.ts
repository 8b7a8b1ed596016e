import type { Book } from '@prumo/domain/models/study';
import { useToast } from '@prumo/ui/feedback/Toast';
import {
  type BookProblem,
  type BookWork,
  cancelBookDownload,
  downloadBook,
  openBook,
  removeBook,
} from '../../store/study/bookThunks';
import { useAppSelector, useAppStore } from '../useAppStore';

const PROBLEMS: Record<BookProblem, string> = {
  notPdf: 'O site do livro não enviou um PDF. Tente mais tarde ou em outra rede.',
  notDownloaded:
    'O livro não foi baixado. Confira a conexão e o espaço livre, ou tente mais tarde.',
  fileLost: 'O arquivo não está mais no aparelho. Baixe o livro de novo.',
  notOpened: 'Não foi possível abrir o livro. Confira se há um leitor de PDF no aparelho.',
  notRemoved: 'Não foi possível excluir o arquivo. Tente de novo.',
};

export function useBook(book: Book) {
  const { dispatch, getState } = useAppStore();
  const toast = useToast();

  async function run(work: BookWork) {
    const problem = await dispatch(work);
    if (problem) toast(PROBLEMS[problem], 'error');
  }

  async function download() {
    await run(downloadBook(book));
    // The user may be on another screen by now.
    if (getState().books[book.id]) toast('Livro baixado.', 'success');
  }

  return {
    stored: useAppSelector(({ books }) => books[book.id]),
    progress: useAppSelector(({ bookDownloads }) => bookDownloads[book.id]),
    download,
    cancel: () => cancelBookDownload(book.id),
    open: () => run(openBook(book.id)),
    remove: () => run(removeBook(book.id)),
  };
}
