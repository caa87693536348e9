import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/services/device';

export function PdfView({ uri, initialPage, style }: PdfViewProps): ReactNode {
  return (
    <View style={style}>
      <iframe src={`${uri}#page=${initialPage}`} title="PDF" style={{ flex: 1, border: 0 }} />
    </View>
  );
}
