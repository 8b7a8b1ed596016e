import type { HtmlViewProps } from '@prumo/frontend/services/htmlView';

export function BrowserHtmlView({ html }: HtmlViewProps) {
  return <iframe title="Texto" sandbox="" srcDoc={html} />;
}
