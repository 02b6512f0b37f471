import { fireEvent, screen } from 'expo-router/testing-library';
import { getCase } from '../../../test/cases';
import { listRenderedInputs, renderApp } from '../../../test/renderApp';

async function renderReferenceCarton() {
  const app = await renderApp('/calculators/carton');
  await screen.findByTestId('field-length');
  for (const [name, text] of Object.entries(getCase('reference-carton').fields)) {
    fireEvent.changeText(screen.getByTestId(`field-${name}`), text);
  }
  return app;
}

function touchKey(label) {
  fireEvent(screen.getByTestId(`key-${label}`), 'touchStart', { nativeEvent: { touches: [{}] } });
}

test('prices the reference carton and saves it', async () => {
  const { connection } = await renderReferenceCarton();
  expect(screen.getByTestId('result-sheetSizeMm')).toHaveTextContent('1435 × 550 mm');
  expect(screen.getByTestId('result-rollWeight')).toHaveTextContent('3,828.652 kg');
  expect(screen.getByTestId('result-unitPrice')).toHaveTextContent('$21.03');

  fireEvent.press(screen.getByTestId('action-save'));
  await screen.findByText('Saved in History');
  const rows = await connection.getAllAsync('SELECT summary FROM calculations');
  expect(rows.map((row) => JSON.parse(row.summary).headline.value)).toEqual(['21.03']);
});

test('a key press re-renders no other input', async () => {
  await renderReferenceCarton();
  fireEvent.press(screen.getByTestId('option-ply-7'));
  fireEvent.press(screen.getByTestId('option-basis-internal'));
  screen.getAllByTestId(/^section-/).forEach((header) => fireEvent.press(header));

  const testIds = screen.getAllByTestId(/^field-/).map((input) => input.props.testID);
  expect(testIds).toHaveLength(36);
  for (const testId of testIds) {
    const editField = () =>
      fireEvent.changeText(screen.getByTestId(testId), testId === 'field-reelWidth' ? '2000' : '21');
    expect(listRenderedInputs(editField)).toEqual([testId]);
  }
});

test('a late selection event does not transpose keypad digits', async () => {
  await renderReferenceCarton();
  const input = screen.getByTestId('field-length');
  fireEvent(input, 'focus');
  touchKey('1');
  touchKey('2');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  touchKey('3');
  expect(input).toHaveDisplayValue('123');
});
