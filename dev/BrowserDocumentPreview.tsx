import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { getPageWidthPx } from '../src/store/domain/pdfDocument';
import type { DocumentPreviewProps } from '../src/store/services/services';

/** Stands in for the WebView with a frame that runs no script, scaled as a phone scales the page's viewport. */
export function BrowserDocumentPreview({ document }: DocumentPreviewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const pageWidth = getPageWidthPx(document.pageSize);
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && layout.width > 0 && (
        <iframe
          title={document.fileName}
          data-testid="preview-document"
          sandbox="allow-same-origin"
          srcDoc={document.html}
          style={{
            position: 'absolute',
            width: pageWidth,
            height: (layout.height * pageWidth) / layout.width,
            border: 0,
            transform: `scale(${layout.width / pageWidth})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
