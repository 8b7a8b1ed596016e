import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../htmlView';

export function DeviceHtmlView({ html }: HtmlViewProps) {
  return <WebView source={{ html }} />;
}
