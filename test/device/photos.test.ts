import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '@/services/device/photos';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createCacheFile(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'image.jpg');
  file.write('bytes');
  return file;
}

async function importImage(size = { width: 800, height: 600 }) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => createCacheFile('ImageManipulator')),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const fileName = await photos.importPhoto('file:///source.heic');
  return { image, context, fileName, file: new File(photos.getPhotoUri(fileName)) };
}

describe('importPhoto', () => {
  it.each([
    [{ width: 4000, height: 3000 }, { width: 1600 }],
    [{ width: 3000, height: 4000 }, { height: 1600 }],
  ])('scales %j to %j', async (size, expected) => {
    const { context } = await importImage(size);

    expect(context.resize).toHaveBeenCalledWith(expected);
  });

  it('never enlarges an image', async () => {
    const { context } = await importImage();

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('re-encodes even a small image as JPEG', async () => {
    const { image } = await importImage();

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases the native bitmaps', async () => {
    const { context, image } = await importImage();

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });

  it('keeps the photo outside the cache directory', async () => {
    const { fileName } = await importImage();

    expect(new File(Paths.document, 'quote-photos', fileName).exists).toBe(true);
  });
});

describe('deleteAllPhotos', () => {
  it('deletes the stored photos', async () => {
    const { file } = await importImage();

    photos.deleteAllPhotos();

    expect(file.exists).toBe(false);
  });

  it.each(['Camera', 'ImagePicker'])('deletes the originals in the cache directory %s', (name) => {
    const file = createCacheFile(name);

    photos.deleteAllPhotos();

    expect(file.exists).toBe(false);
  });
});

describe('pickFromGallery', () => {
  it('resolves with no photo when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickFromGallery(3)).toEqual([]);
  });

  it('drops the photos past maxCount', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'first' }, { uri: 'second' }] });

    expect(await photos.pickFromGallery(1)).toEqual(['first']);
  });
});
