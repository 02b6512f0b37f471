/** In points. */
export const PAGE_SIZES = { A4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } } as const;
export type PageSize = keyof typeof PAGE_SIZES;

export const PAGE_MARGIN_PT = 40;

export interface PdfDocument {
  html: string;
  fileName: string;
  pageSize: PageSize;
}

export function selectPageSize(regionCode: string | null): PageSize {
  return regionCode === 'US' || regionCode === 'CA' ? 'letter' : 'A4';
}

export function getPageWidthPx(pageSize: PageSize): number {
  return Math.round((PAGE_SIZES[pageSize].width * 96) / 72);
}

/** Control characters, direction marks, and whatever a file system or a file URI reserves. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069<>"?*%#^`[\]{}]/g;

/** A UTF-16 code unit takes at most 3 bytes, so these keep the name within 255 bytes. */
const MAX_NUMBER_LENGTH = 24;
const MAX_CLIENT_NAME_LENGTH = 56;

/** Returns a name such as "Q-0007 Acme Foods.pdf". A long `number` keeps its end, which holds the sequence. */
export function createPdfFileName(number: string, clientName: string): string {
  const baseName = `${number.slice(-MAX_NUMBER_LENGTH)} ${clientName.slice(0, MAX_CLIENT_NAME_LENGTH)}`
    .replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1')
    .replace(/[/\\:|]/g, '-')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[ .-]+|[ .]+$/g, '');
  return `${baseName}.pdf`;
}
