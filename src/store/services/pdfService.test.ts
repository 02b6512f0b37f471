import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createUuid } from './identifiers';
import { devicePdfService } from './pdfService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const { sharePdf, printPdf, savePdf } = devicePdfService;
const document = { html: '<p>First</p>', fileName: 'Q-0007 Acme Foods.pdf', pageSize: 'A4' };
const expectedUri = `${Paths.cache.uri}Q-0007%20Acme%20Foods.pdf`;
const createCodedError = (code) => Object.assign(new Error(code), { code });
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
let pickedDirectory;

beforeEach(() => {
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, `${createUuid()}.pdf`);
    file.write(html);
    return { uri: file.uri };
  });
  printAsync.mockReset().mockResolvedValue();
  shareAsync.mockReset().mockResolvedValue();
  isAvailableAsync.mockResolvedValue(true);
  pickedDirectory = new Directory(Paths.document, createUuid());
  pickedDirectory.create();
  pickDirectory.mockReset().mockResolvedValue(pickedDirectory);
});

test.each([
  ['A4', 595, 842],
  ['letter', 612, 792],
])('renders %s and shares the renamed file', async (pageSize, width, height) => {
  expect(await sharePdf({ ...document, pageSize })).toBe('presented');
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: document.html,
    width,
    height,
    margins,
    textZoom: 100,
  });
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: document.fileName,
  });
});

test('sharing an edited quotation replaces the previous file', async () => {
  await sharePdf(document);
  await sharePdf({ ...document, html: '<p>Edited</p>' });
  expect(await new File(expectedUri).text()).toBe('<p>Edited</p>');
});

test.each([
  ['is unavailable', () => isAvailableAsync.mockResolvedValue(false)],
  ['fails', () => shareAsync.mockRejectedValue(new Error('No activity'))],
])('saves to a picked directory when sharing %s', async (_name, disableSharing) => {
  disableSharing();
  expect(await sharePdf(document)).toBe('saved');
  expect(await new File(pickedDirectory, document.fileName).text()).toBe(document.html);
});

test('prints the PDF file', async () => {
  expect(await printPdf(document)).toBe('presented');
  expect(printAsync).toHaveBeenCalledWith({ uri: expectedUri });
});

test('closing the print dialog or the directory picker is not a failure', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  pickDirectory.mockRejectedValue(
    createCodedError(Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' })),
  );
  expect([await printPdf(document), await savePdf(document)]).toEqual(['cancelled', 'cancelled']);
});

describe.each(Object.entries(devicePdfService))('%s', (_name, runAction) => {
  test('rejects when rendering fails, and can be retried', async () => {
    printToFileAsync.mockRejectedValueOnce(createCodedError('ERR_PDF_SAVING'));
    await expect(runAction(document)).rejects.toThrow('ERR_PDF_SAVING');
    expect(await runAction(document)).toMatch(/presented|saved/);
  });

  test('runs once for a double tap', async () => {
    const [, secondOutcome] = await Promise.all([runAction(document), runAction(document)]);
    expect(secondOutcome).toBe('cancelled');
    expect([shareAsync, printAsync, pickDirectory].flatMap(({ mock }) => mock.calls)).toHaveLength(1);
  });
});
