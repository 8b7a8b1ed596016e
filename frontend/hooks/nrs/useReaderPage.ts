import type { Nr } from '@prumo/domain/models/nr';
import { nrAnchor } from '@prumo/domain/rules/nrAnchor';
import { nrTextPattern } from '@prumo/domain/rules/nrSearch';
import { useColors } from '@prumo/ui/theme/useColors';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { HtmlViewHandle } from '../../services/htmlView';
import {
  type NrHeading,
  type ReaderCommand,
  readerCss,
  readerEventSchema,
} from '../../services/nrs/readerPage';
import { READER_SCRIPT } from '../../services/nrs/readerScript';
import { useOutsideApps } from '../useOutsideApps';

export interface SearchResult {
  count: number;
  position: number;
}

/** Only a new text makes a new page. A new look is sent to the open one, which keeps its place. */
function usePageFor(markup: string, css: string) {
  const latest = { markup, css, script: READER_SCRIPT };
  const [page, setPage] = useState(latest);
  if (page.markup !== markup) setPage(latest);
  return page;
}

/** The app's side of the page that shows a text. `view` goes to the HtmlView. */
export function useReaderPage(nr: Nr, search: string, reference?: string) {
  const { openLink } = useOutsideApps();
  const css = readerCss(useColors(), useWindowDimensions().fontScale);
  const page = usePageFor(nr.bodyMarkup, css);
  const pattern = nrTextPattern(search);
  const ref = useRef<HtmlViewHandle>(null);
  const lastPlace = useRef<string>(undefined);
  // A new list each time the page loads, so the effects below also set up a page that loaded again.
  const [headings, setHeadings] = useState<NrHeading[]>();
  const [found, setFound] = useState<SearchResult>();
  const [referenceMissing, setReferenceMissing] = useState(false);

  const send = useCallback(
    (command: ReaderCommand) => {
      if (headings) ref.current?.postMessage(JSON.stringify(command));
    },
    [headings],
  );

  useEffect(() => send({ type: 'restyle', css }), [css, send]);

  useEffect(() => {
    if (reference) send({ type: 'goToAnchor', anchor: nrAnchor(reference), cited: true });
  }, [reference, send]);

  useEffect(() => {
    if (lastPlace.current) send({ type: 'goToAnchor', anchor: lastPlace.current, cited: false });
  }, [send]);

  useEffect(() => send({ type: 'find', pattern }), [pattern, send]);

  function onMessage(text: string) {
    const event = readerEventSchema.safeParse(JSON.parse(text)).data;
    switch (event?.type) {
      case 'ready':
        return setHeadings(event.headings);
      case 'found':
        return setFound(pattern ? event : undefined);
      case 'cited':
        return setReferenceMissing(!event.found);
      case 'link':
        return openLink(event.url);
      case 'figure':
        return openLink(nr.pdfUrl ? `${nr.pdfUrl}#page=${event.page}` : nr.pageUrl);
      case 'place':
        lastPlace.current = event.anchor;
    }
  }

  return {
    view: { ref, page, onMessage },
    headings,
    found,
    referenceMissing,
    step: (by: 1 | -1) => send({ type: 'step', by }),
    goToHeading: (position: number) => send({ type: 'goToHeading', position }),
  };
}
