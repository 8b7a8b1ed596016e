import { useImperativeHandle, useMemo, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { htmlDocument, type HtmlViewProps } from '../htmlView';

const SEND = '(text) => window.ReactNativeWebView.postMessage(text)';

// The library hands any address outside this list to another app, without asking us.
const EVERY_ORIGIN = ['*'];

// The library turns "normal" into this number only on iOS, and Android's view takes no string.
const NORMAL_DECELERATION = 0.998;

// Item numbers and infraction codes look like phone numbers to iOS.
const NO_DETECTORS = ['none' as const];

export function DeviceHtmlView({ label, page, onMessage, ref }: HtmlViewProps) {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html: htmlDocument(page, SEND) }), [page]);
  // The system ends a web view's process when memory runs short, which leaves the view blank.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(ref, () => ({ postMessage: (text) => webView.current?.postMessage(text) }));

  return (
    <WebView
      key={restarts}
      ref={webView}
      accessibilityLabel={label}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      // iOS asks about the page itself too, under this address.
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      // The page's CSS carries the system's text size, which Android would apply a second time.
      textZoom={100}
      dataDetectorTypes={NO_DETECTORS}
      allowsLinkPreview={false}
      decelerationRate={NORMAL_DECELERATION}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
