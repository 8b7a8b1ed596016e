import { webUrl } from '@prumo/domain/models/fields';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useServices } from './useServices';

/** Hands a link or a text to another app, and tells the user when that does not work. */
export function useOutsideApps() {
  const { openInBrowser, sharing } = useServices();
  const toast = useToast();
  return {
    async openLink(url: string) {
      try {
        await openInBrowser(webUrl.parse(url));
      } catch {
        toast('Não foi possível abrir o link.', 'error');
      }
    },
    shareText: (text: string) =>
      sharing.shareText(text).catch(() => toast('Não foi possível compartilhar.', 'error')),
  };
}
