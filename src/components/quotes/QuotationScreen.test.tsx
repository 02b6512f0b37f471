import { fireEvent, screen } from 'expo-router/testing-library';
import { createSampleQuotation } from '../../../dev/sampleRecords';
import { renderApp } from '../../../test/renderApp';
import { createSqlJsConnection } from '../../../test/sqlJsConnection';
import { openDatabase } from '../../store/database/database';
import { saveQuotation } from '../../store/database/quotationRepository';
import { DeviceDocumentPreview } from '../../store/services/DeviceDocumentPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function renderWithQuotation(route, pdf) {
  const connection = await createSqlJsConnection();
  await saveQuotation(await openDatabase(connection), createSampleQuotation('sample'));
  await renderApp(route, {
    openConnection: async () => connection,
    DocumentPreview: DeviceDocumentPreview,
    pdf,
  });
  return connection;
}

test('reports a failed share, and then the fallback to files', async () => {
  const sharePdf = jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue('saved');
  await renderWithQuotation('/quotes/sample', { sharePdf });
  fireEvent.press(await screen.findByTestId('action-share'));
  expect(await screen.findByTestId('error-pdf')).toHaveTextContent(/Could not share or save the PDF/);
  fireEvent.press(screen.getByTestId('action-share'));
  await screen.findByText('Could not share, so the PDF was saved to your files');
  expect(sharePdf).toHaveBeenLastCalledWith(
    expect.objectContaining({ fileName: 'Q-0001 Sample client.pdf' }),
  );
});

test.each([
  ['print', 'printPdf'],
  ['savePdf', 'savePdf'],
  ['share', 'sharePdf'],
])(
  'the preview passes the HTML that it shows to %s, and reports a failure',
  async (actionName, methodName) => {
    const runAction = jest.fn().mockRejectedValue(new Error('Disk full'));
    await renderWithQuotation('/quotes/sample/preview', { [methodName]: runAction });
    const { source, javaScriptEnabled } = (await screen.findByTestId('preview-document')).props;
    expect(javaScriptEnabled).toBe(false);
    expect(source.html).toContain('$25,605.45');
    fireEvent.press(screen.getByTestId(`action-${actionName}`));
    await screen.findByTestId('error-pdf');
    expect(runAction.mock.calls).toEqual([[expect.objectContaining(source)]]);
  },
);

test('a save updates the list without reading its pages again', async () => {
  const connection = await renderWithQuotation('/quotes');
  fireEvent.press(await screen.findByTestId('row-quotation'));
  fireEvent.changeText(await screen.findByTestId('field-taxPct'), '0');
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  fireEvent.press(screen.getByTestId('action-save'));
  await screen.findByText('Quotation saved');
  fireEvent.press(screen.getByTestId('action-back'));
  await screen.findByRole('button', { name: /\$21,885\.00/ });
  expect(getAllAsync).not.toHaveBeenCalled();
});
