import { useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../device';

const FIT_WIDTH = 0;

export function PdfView(props: PdfViewProps): ReactNode {
  // The library jumps whenever `page` changes, which would interrupt scrolling.
  const [initialPage] = useState(props.initialPage);

  return (
    <Pdf
      source={{ uri: props.uri }}
      page={initialPage}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      style={props.style}
      onPageChanged={props.onPageChange}
      onError={props.onError}
    />
  );
}
