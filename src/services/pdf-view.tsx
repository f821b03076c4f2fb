import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/services/types';

const FIT_WIDTH = 0;
const MAX_SCALE = 8;
const STYLE = { flex: 1, backgroundColor: 'transparent' };

// Android reopens the file whenever a prop changes, and closing one in mid-render can crash its PDF engine.
// So the props are constant, and this view belongs on a page of its own, never in a list.
export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <ActivityIndicator />}
      onError={onError}
      style={STYLE}
    />
  );
}
