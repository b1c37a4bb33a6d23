import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { PHOTO_LONG_EDGE_PX } from '@/core/schemas/quotes';

import type { PhotoService } from '../types';
import { pickFromGallery } from './gallery';

const JPEG_QUALITY = 0.8;
const DRAFT_PHOTO_DIRECTORY_NAME = 'quote-photos';
/** Where expo-camera, expo-image-picker and expo-image-manipulator write, inside the cache. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Photos are kept in the document directory, because the system may empty the cache. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, DRAFT_PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Rendering applies the EXIF orientation, so the size is read from the rendered image. */
async function renderScaledImage(context: ImageManipulatorContext): Promise<ImageRef> {
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= PHOTO_LONG_EDGE_PX) return image;
  const longEdge = image.width >= image.height ? 'width' : 'height';
  image.release();
  return context.resize({ [longEdge]: PHOTO_LONG_EDGE_PX }).renderAsync();
}

export const photos: PhotoService = {
  pickFromGallery,

  async importPhoto(sourceUri) {
    // Without release(), each full-size bitmap stays in memory until a garbage collection.
    const context = ImageManipulator.manipulate(sourceUri);
    const image = await renderScaledImage(context).finally(() => context.release());
    const jpeg = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    const fileName = `${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await new File(jpeg.uri).move(getPhotoFile(fileName));
    return fileName;
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  // React Native's FormData reads the file itself from a { uri, name, type } object.
  createUploadPart: async (fileName) =>
    ({ uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' }) as unknown as Blob,

  deletePhoto: (fileName) => deleteIfPresent(getPhotoFile(fileName)),

  deleteAllPhotos() {
    deleteIfPresent(getPhotoDirectory());
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
