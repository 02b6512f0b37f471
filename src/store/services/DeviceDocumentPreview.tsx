import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from './services';

/** Shows the document's HTML, because Android's WebView cannot show a PDF. */
export function DeviceDocumentPreview({ document }: DocumentPreviewProps): ReactNode {
  return (
    <WebView
      testID="preview-document"
      source={{ html: document.html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
    />
  );
}
