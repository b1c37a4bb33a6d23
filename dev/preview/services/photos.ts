import { PHOTO_LONG_EDGE_PX } from '@/core/schemas/quotes';
import { pickFromGallery } from '@/services/device/gallery';
import type { PhotoService } from '@/services/types';
import { LIGHT_COLORS } from '@/ui/tokens';
import { randomUUID } from 'expo-crypto';

/** A browser has no file system, so each photo is a data URL in localStorage. */
const KEY_PREFIX = 'preview.photo.';
const JPEG_QUALITY = 0.7;

async function renderJpeg(sourceUri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const fitScale = PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height);
  // The camera stand-in photographs a small vector drawing, which is the only image to enlarge.
  const scale = sourceUri.includes('.svg') ? fitScale : Math.min(1, fitScale);
  const size = { width: image.width * scale, height: image.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.fillStyle = LIGHT_COLORS.imageSurface;
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

function getPhotoUri(fileName: string): string {
  return localStorage.getItem(KEY_PREFIX + fileName) ?? '';
}

export const photos: PhotoService = {
  pickFromGallery,
  getPhotoUri,
  async importPhoto(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(KEY_PREFIX + fileName, await renderJpeg(sourceUri));
    return fileName;
  },
  createUploadPart: async (fileName) => (await fetch(getPhotoUri(fileName))).blob(),
  deletePhoto: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  deleteAllPhotos() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
  },
  // A page cannot clear the browser's HTTP cache.
  clearImageCache: () => Promise.resolve(),
};
