import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listRenderedInputs, renderApp } from '../../../test/renderApp';

async function renderTool(route) {
  const app = await renderApp(`/calculators/${route}`);
  await screen.findByTestId('action-save');
  return app;
}

function finishDebounce() {
  act(() => jest.advanceTimersByTime(200));
}

test.each([
  'sheet',
  'two-ply-roll',
  'plant-costing',
  'gsm',
  'gsm-to-weight',
  'reel-to-sheets',
  'reel-diameter',
  'deckle',
])('a key press on %s re-renders no other input', async (route) => {
  await renderTool(route);
  for (const testId of screen.getAllByTestId(/^field-/).map((input) => input.props.testID)) {
    const renderedInputs = listRenderedInputs(() => {
      fireEvent.changeText(screen.getByTestId(testId), /residual|core|density/.test(testId) ? '1' : '210');
      finishDebounce();
    });
    expect(renderedInputs).toEqual([testId]);
  }
});

test('an invalid field removes the deckle list without waiting for the debounce', async () => {
  await renderTool('deckle');
  expect(screen.getByTestId('result-combinations.0.widths')).toHaveTextContent('820 + 750 mm');
  fireEvent.changeText(screen.getByTestId('field-orderWidths.0'), '7');
  fireEvent.changeText(screen.getByTestId('field-orderWidths.0'), '');
  expect(screen.queryByTestId('result-combinations.0.widths')).toBeNull();
  finishDebounce();
  expect(screen.getByTestId('result-combinationCount')).toHaveTextContent('—');
});

test('Save during the deckle debounce stores the result of the current values', async () => {
  const { connection } = await renderTool('deckle');
  fireEvent.changeText(screen.getByTestId('field-orderWidths.0'), '790');
  fireEvent.press(screen.getByTestId('action-save'));
  await screen.findByText('Saved in History');
  const { outputs } = await connection.getFirstAsync('SELECT outputs FROM calculations');
  expect(JSON.parse(outputs)).toEqual({
    combinationCount: 1,
    combinations: [{ reelWidthMm: '1600', widthsMm: ['790', '790'] }],
  });
});
