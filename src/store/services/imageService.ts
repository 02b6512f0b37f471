import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { calculateStoredImageSize, MAX_IMAGE_BYTES } from '../domain/companyProfile';
import { createUuid } from './identifiers';
import type { ImagePickResult, ImageService } from './services';

const pickerMutex = new Mutex();

function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

/** Stores the image at `sourceUri` as a PNG, which keeps transparency, and returns its file name. */
async function storeImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the decoded image is measured.
  const sourceImage = await context.renderAsync();
  const resizedImage = await context.resize(calculateStoredImageSize(sourceImage)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.PNG });
  for (const sharedObject of [context, sourceImage, resizedImage]) sharedObject.release();

  const fileName = `${createUuid()}.png`;
  getImageDirectory().create({ idempotent: true });
  await new File(uri).move(new File(getImageDirectory(), fileName));
  return fileName;
}

async function pickImage(): Promise<ImagePickResult> {
  let result: ImagePickerResult;
  try {
    // The system photo picker needs no permission, so none is requested; a denial can only explain a failure.
    result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  } catch (error) {
    if ((await getMediaLibraryPermissionsAsync()).status === 'denied') return { status: 'permissionDenied' };
    throw error;
  }
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  if ((asset.fileSize ?? new File(asset.uri).size) > MAX_IMAGE_BYTES) return { status: 'tooLarge' };
  return { status: 'picked', fileName: await storeImage(asset.uri) };
}

export const deviceImageService: ImageService = {
  pickImage: async () =>
    pickerMutex.isLocked() ? { status: 'cancelled' } : pickerMutex.runExclusive(pickImage),

  async readImage(fileName) {
    const file = new File(getImageDirectory(), fileName);
    return file.exists ? `data:image/png;base64,${await file.base64()}` : null;
  },

  async deleteImagesExcept(fileNames) {
    const directory = getImageDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) if (!fileNames.includes(entry.name)) entry.delete();
  },
};
