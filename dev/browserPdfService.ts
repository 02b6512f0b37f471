import type { PdfDocument } from '../src/store/domain/pdfDocument';
import type { PdfOutcome, PdfService } from '../src/store/services/services';

/** A page cannot write a PDF file, so this downloads the HTML that a phone renders to one. */
async function downloadDocument({ html, fileName }: PdfDocument): Promise<PdfOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
  return 'presented';
}

/** Opens the browser's print dialog, which can also save a PDF. */
async function printDocument({ html }: PdfDocument): Promise<PdfOutcome> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
    hidden: true,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return 'presented';
}

export const browserPdfService: PdfService = {
  sharePdf: downloadDocument,
  savePdf: downloadDocument,
  printPdf: printDocument,
};
