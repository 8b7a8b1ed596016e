import { htmlDocument, type HtmlViewProps } from '@prumo/frontend/services/htmlView';
import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';

const SEND = "(text) => parent.postMessage(text, '*')";
const FILL = { flex: 1, minHeight: 0, border: 0 };

/** The phone's WebView, as a frame with no access to the app's page or storage. */
export function BrowserHtmlView({ label, page, onMessage, ref }: HtmlViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const html = useMemo(() => htmlDocument(page, SEND), [page]);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*'),
  }));

  useLayoutEffect(() => {
    function receive({ source, data }: MessageEvent<string>) {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);

  // Chromium can leave a frame blank when its document changes while it loads, so each gets its own.
  return (
    <iframe
      key={html}
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html}
      style={FILL}
    />
  );
}
