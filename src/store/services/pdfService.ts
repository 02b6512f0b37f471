import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import get from 'lodash/get';
import { PAGE_MARGIN_PT, PAGE_SIZES, type PdfDocument } from '../domain/pdfDocument';
import type { PdfAction, PdfOutcome, PdfService } from './services';

/** The rejections for closing the iOS print dialog, the iOS directory picker and the Android directory picker. */
const CANCELLATION_CODES: unknown[] = [
  'ERR_PRINT_INCOMPLETE',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

const actionMutex = new Mutex();

async function createPdfFile({ html, fileName, pageSize }: PdfDocument): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    ...PAGE_SIZES[pageSize],
    // iOS reads `margins`; Android reads the `@page` rule in `html`.
    margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    // Android would otherwise apply the system font scale.
    textZoom: 100,
  });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

async function saveFile(file: File): Promise<PdfOutcome> {
  await file.copy(await Directory.pickDirectoryAsync(), { overwrite: true });
  return 'saved';
}

async function shareFile(file: File): Promise<PdfOutcome> {
  if (!(await isAvailableAsync())) return saveFile(file);
  return shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: file.name,
  }).then(
    () => 'presented',
    () => saveFile(file),
  );
}

async function printFile(file: File): Promise<PdfOutcome> {
  await printAsync({ uri: file.uri });
  return 'presented';
}

/** A call made while another is running is cancelled, because the native modules reject concurrent calls. */
function createAction(handleFile: (file: File) => Promise<PdfOutcome>): PdfService[PdfAction] {
  return async (document) => {
    if (actionMutex.isLocked()) return 'cancelled';
    try {
      return await actionMutex.runExclusive(async () => handleFile(await createPdfFile(document)));
    } catch (error) {
      if (CANCELLATION_CODES.includes(get(error, 'code'))) return 'cancelled';
      throw error;
    }
  };
}

export const devicePdfService: PdfService = {
  sharePdf: createAction(shareFile),
  printPdf: createAction(printFile),
  savePdf: createAction(saveFile),
};
