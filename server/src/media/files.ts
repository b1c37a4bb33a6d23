import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { opendir } from 'node:fs/promises';
import { join } from 'node:path';

import { PHOTO_SIZES, type EncodedPhoto, type PhotoSize } from './photoEncoder';

export const MEDIA_DIRECTORY_NAME = 'media';

/** The calls on one photo are synchronous, so its row and files change in one event loop turn. */
interface MediaFiles {
  /** Returns null when the file is missing. */
  readPhoto(key: string, size: PhotoSize): Buffer<ArrayBuffer> | null;
  writePhoto(key: string, photo: EncodedPhoto): void;
  removePhoto(key: string): void;
  /** Yields the key of each file in the directory. */
  iterateKeys(): AsyncIterable<string>;
}

/** Stores photos as `<dataDirectory>/media/<key>.<size>.jpg`. `key` must not be user input. */
export function createMediaFiles(dataDirectory: string): MediaFiles {
  const directory = join(dataDirectory, MEDIA_DIRECTORY_NAME);
  mkdirSync(directory, { recursive: true, mode: 0o700 });

  function getPath(key: string, size: PhotoSize): string {
    return join(directory, `${key}.${size}.jpg`);
  }

  return {
    readPhoto(key, size) {
      const path = getPath(key, size);
      return existsSync(path) ? readFileSync(path) : null;
    },
    writePhoto(key, photo) {
      for (const size of PHOTO_SIZES) {
        writeFileSync(getPath(key, size), photo[size], { mode: 0o600, flush: true });
      }
    },
    removePhoto(key) {
      for (const size of PHOTO_SIZES) rmSync(getPath(key, size), { force: true });
    },
    async *iterateKeys() {
      for await (const entry of await opendir(directory)) yield entry.name.replace(/\..*/, '');
    },
  };
}
