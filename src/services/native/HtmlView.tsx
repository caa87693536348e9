import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../device';

export function HtmlView({ html, accessibilityLabel, style }: HtmlViewProps): ReactNode {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={style}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      // The library opens a URL outside originWhitelist in another app, without asking the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}
