import { randomUUID } from 'expo-crypto';
import type { Ref } from 'react';

interface HtmlPage {
  /** Not trusted: nothing in it runs, loads or navigates. */
  markup: string;
  css: string;
  /** Runs once the markup is in place, with `send(text)` and `onReceive(handler)` to reach the app. */
  script: string;
}

export interface HtmlViewHandle {
  postMessage(text: string): void;
}

export interface HtmlViewProps {
  label: string;
  /** A new object loads the page again. */
  page: HtmlPage;
  onMessage: (text: string) => void;
  ref?: Ref<HtmlViewHandle>;
}

// A content security policy stops neither a refresh nor a preconnect, so these tags become text.
const BEYOND_POLICY = /<(?=meta|link|i?frame)/gi;

/**
 * The document that an HtmlView loads, given the source of its own `send` function. The nonce comes
 * before the markup, where no unclosed tag can capture it. Android delivers a message to the
 * document and iOS to the window; a capturing listener hears both.
 */
export function htmlDocument({ markup, css, script }: HtmlPage, sendSource: string): string {
  const nonce = randomUUID();
  return `<!doctype html><html lang="pt-BR"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style nonce="${nonce}">${css}</style>
<script nonce="${nonce}">
addEventListener('click', (event) => event.preventDefault(), true);
addEventListener('DOMContentLoaded', () => {
const send = ${sendSource};
const onReceive = (handler) => addEventListener('message', ({ data }) => handler(data), true);
${script}
});
</script></head><body>${markup.replace(BEYOND_POLICY, '&lt;')}`;
}
