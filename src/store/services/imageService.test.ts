import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { deviceImageService } from './imageService';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const { pickImage, readImage, deleteImagesExcept } = deviceImageService;
const PICKED_URI = 'file:///mock/cache/photo.heic';

function mockPickedPhoto({ width = 4000, height = 3000, fileSize = 1000 } = {}) {
  const saveAsync = jest.fn(async () => {
    const file = new File(Paths.cache, 'resized.png');
    file.write('png');
    return { uri: file.uri };
  });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  launchImageLibraryAsync
    .mockReset()
    .mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, fileSize }] });
  return { context, saveAsync };
}

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 600, height: 450 },
  ],
  [
    { width: 2, height: 9000 },
    { width: 1, height: 600 },
  ],
  [
    { width: 200, height: 100 },
    { width: 200, height: 100 },
  ],
])('stores a photo of %j as a PNG of %j in the document directory', async (size, expectedSize) => {
  const { context, saveAsync } = mockPickedPhoto(size);
  const { fileName } = await pickImage();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
  expect(fileName).toMatch(/^[\w-]+\.png$/);
  expect(new File(Paths.document, 'images', fileName).exists).toBe(true);
  expect(await readImage(fileName)).toBe('data:image/png;base64,cG5n');
});

test('deletes every image but the listed ones, and reads a missing file as null', async () => {
  mockPickedPhoto();
  const [previous, current] = [await pickImage(), await pickImage()];
  await deleteImagesExcept([current.fileName]);
  expect(await readImage(previous.fileName)).toBeNull();
  expect(await readImage(current.fileName)).not.toBeNull();
});

test('refuses a photo over 25 MB without decoding it', async () => {
  mockPickedPhoto({ fileSize: 25 * 1024 * 1024 + 1 });
  expect(await pickImage()).toEqual({ status: 'tooLarge' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('reports cancellation, and opens one picker for a double tap', async () => {
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  expect(await Promise.all([pickImage(), pickImage()])).toEqual([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ]);
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('distinguishes a denied permission from other failures', async () => {
  mockPickedPhoto().context.renderAsync.mockRejectedValue(new Error('Cannot decode'));
  await expect(pickImage()).rejects.toThrow('Cannot decode');
  launchImageLibraryAsync.mockRejectedValue(new Error('Cannot open'));
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  await expect(pickImage()).rejects.toThrow('Cannot open');
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await pickImage()).toEqual({ status: 'permissionDenied' });
});
