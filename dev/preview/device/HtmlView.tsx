import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HtmlViewProps } from '../../../src/services/device';

export function HtmlView({ html, accessibilityLabel, style }: HtmlViewProps): ReactNode {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe sandbox="" srcDoc={html} title={accessibilityLabel} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
