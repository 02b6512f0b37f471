import { calculateStoredImageSize, MAX_IMAGE_BYTES } from '../src/store/domain/companyProfile';
import { createUuid } from '../src/store/services/identifiers';
import type { ImageService } from '../src/store/services/services';

const KEY_PREFIX = 'previewImage.';

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** Stands in for the photo picker with a file input, and for the document directory with `localStorage`. */
export const browserImageService: ImageService = {
  async pickImage() {
    const file = await pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > MAX_IMAGE_BYTES) return { status: 'tooLarge' };
    const bitmap = await createImageBitmap(file);
    const canvas = Object.assign(document.createElement('canvas'), calculateStoredImageSize(bitmap));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const fileName = `${createUuid()}.png`;
    localStorage.setItem(KEY_PREFIX + fileName, canvas.toDataURL('image/png'));
    return { status: 'picked', fileName };
  },

  readImage: async (fileName) => localStorage.getItem(KEY_PREFIX + fileName),

  async deleteImagesExcept(fileNames) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX) && !fileNames.includes(key.slice(KEY_PREFIX.length)))
        localStorage.removeItem(key);
    }
  },
};
