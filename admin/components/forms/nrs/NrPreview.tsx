import type { NrCorrections, NrPart } from '@prumo/domain/rules/nrParts';
import type { Colors } from '@prumo/ui/theme/colors';
import { nrStylesheet } from '@prumo/ui/theme/nrStylesheet';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { useEffect, useState } from 'react';

const HEIGHT = 520;
// What an editor types shows here before the server has sanitised it.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; style-src-attr 'none'";

const emptyPage = (colors: Colors) => `<!doctype html><html lang="pt-BR">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>${nrStylesheet(colors)}
body > div { cursor: pointer; border-radius: ${RADIUS.field}px; outline-offset: ${SPACE.xs}px; }
body > div:hover { outline: 1px dashed ${colors.outline}; }
body > div[aria-current=true] { outline: 2px solid ${colors.primary}; }
body > div[data-corrected=true] { background: ${colors.warningContainer}; }
a { pointer-events: none; }
</style>`;

/** Each part has a box of its own, so typing redraws only that one. */
interface PartBox {
  part: NrPart;
  element: HTMLElement;
  drawn?: string;
}

function draw(box: PartBox, correction: string | undefined) {
  const markup = correction ?? box.part.markup;
  if (markup === box.drawn) return;
  box.element.innerHTML = box.drawn = markup;
  box.element.dataset.corrected = String(correction !== undefined);
}

function reveal(element: HTMLElement) {
  const { top, bottom } = element.getBoundingClientRect();
  if (bottom > SPACE.xl && top < HEIGHT - SPACE.xl) return;
  // scrollIntoView would scroll the form as well.
  element.ownerDocument.defaultView?.scrollBy(0, top - SPACE.xl);
}

interface NrPreviewProps {
  parts: NrPart[];
  corrections: NrCorrections;
  open: NrPart | undefined;
  onOpen: (part: NrPart) => void;
}

/** The text as the phone's reader styles it, in a frame where no script runs. */
export function NrPreview({ parts, corrections, open, onOpen }: NrPreviewProps) {
  const colors = useColors();
  const [boxes, setBoxes] = useState<PartBox[]>([]);

  function addBoxes({ contentDocument: page }: HTMLIFrameElement) {
    if (!page) return;
    setBoxes(
      parts.map((part) => {
        const element = page.body.appendChild(page.createElement('div'));
        element.addEventListener('click', () => onOpen(part));
        return { part, element };
      }),
    );
  }

  useEffect(() => {
    for (const box of boxes) draw(box, corrections[box.part.key]);
  }, [boxes, corrections]);

  useEffect(() => {
    const element = boxes.find(({ part }) => part === open)?.element;
    if (!element) return;
    element.setAttribute('aria-current', 'true');
    reveal(element);
    return () => element.removeAttribute('aria-current');
  }, [boxes, open]);

  return (
    <iframe
      // Loading another theme into the same frame would add a step to the browser's history.
      key={colors.page}
      title="Prévia do texto"
      sandbox="allow-same-origin"
      srcDoc={emptyPage(colors)}
      onLoad={({ currentTarget }) => addBoxes(currentTarget)}
      style={{ height: HEIGHT, border: `1px solid ${colors.divider}`, borderRadius: RADIUS.chip }}
    />
  );
}
