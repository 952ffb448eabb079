import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../services/PdfRenderer';

/** The address under which a WebView loads inline HTML. */
const INLINE_DOCUMENT_URL = 'about:blank';

export function WebViewPreview({ html, label }: HtmlPreviewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      // The library hands an address outside this list to the system browser instead of asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
