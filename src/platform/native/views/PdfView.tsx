import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../types';

export function PdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  // By default the library accepts any TLS certificate.
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      style={style}
      onError={() => onError()}
    />
  );
}
