import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { renderApp } from '../../../test/renderApp';

test('a denied photo permission links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('/settings/company', {
    images: { pickImage: async () => ({ status: 'permissionDenied' }) },
  });
  fireEvent.press(await screen.findByTestId('action-pick-logo'));
  expect(await screen.findByTestId('error-logo')).toHaveTextContent(/not allowed to open your photos/);
  fireEvent.press(screen.getByTestId('action-openSystemSettings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a failed save keeps the typed text and deletes no image', async () => {
  const deleteImagesExcept = jest.fn();
  await renderApp('/settings/company', { images: { deleteImagesExcept } });
  fireEvent.changeText(await screen.findByTestId('field-name'), 'Sample Boxes');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  fireEvent.press(screen.getByTestId('action-save'));
  await screen.findByTestId('error-save');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Sample Boxes');
  expect(deleteImagesExcept).not.toHaveBeenCalled();
});

test('an invalid stored member falls back alone', async () => {
  await AsyncStorage.setItem(
    'companyProfile',
    JSON.stringify({ name: 'Sample Boxes', quotePrefix: 7, logoFileName: '../flutewise.db' }),
  );
  await renderApp('/settings/company');
  expect(await screen.findByText(/The next quotation is Q-0001/)).toBeOnTheScreen();
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Sample Boxes');
  expect(screen.getByTestId('action-pick-logo')).toHaveTextContent('Choose logo');
});
