import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { MAX_UPLOAD_BYTES } from '@/core/schemas/quotes';
import sharp from 'sharp';

import { buildUploadForm, createImage, formatFailure, uploadPhoto } from '../quotes/support';
import { createGuestClient } from '../support/testServer';

describe('POST /media', () => {
  let client;
  before(async () => {
    client = await createGuestClient();
  });

  async function getStoredMetadata(image, size = 'full') {
    const { body } = await client.get(`/media/${await uploadPhoto(client, image)}`, { size });
    return sharp(body).metadata();
  }

  for (const format of ['jpeg', 'png', 'webp']) {
    it(`stores a ${format} image as JPEG`, async () => {
      const metadata = await getStoredMetadata(createImage().toFormat(format));

      assert.equal(metadata.format, 'jpeg');
    });
  }

  it('accepts an image whatever its declared type', async () => {
    const form = buildUploadForm(await createImage().toBuffer(), 'application/octet-stream');

    assert.equal((await client.post('/media', form)).status, 201);
  });

  for (const [title, image, size, expectedSize] of [
    ['reduces a photo to 1600 px', createImage(2000, 1000), 'full', [1600, 800]],
    ['does not enlarge a photo', createImage(64, 48), 'full', [64, 48]],
    ['makes a 320 px thumbnail', createImage(500, 1000), 'thumbnail', [160, 320]],
    ['turns a photo upright', createImage().withMetadata({ orientation: 6 }), 'full', [48, 64]],
  ]) {
    it(title, async () => {
      const { width, height } = await getStoredMetadata(image, size);

      assert.deepEqual([width, height], expectedSize);
    });
  }

  for (const size of ['full', 'thumbnail']) {
    it(`strips GPS and other metadata from the ${size} size`, async () => {
      const image = createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 44/1' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Noor</x:xmpmeta>');

      const { exif, xmp } = await getStoredMetadata(image, size);

      assert.deepEqual([exif, xmp], [undefined, undefined]);
    });
  }

  for (const [title, getBytes] of [
    ['text labelled as JPEG', () => 'not an image'],
    ['an empty file', () => ''],
    ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a JPEG signature alone', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['a truncated JPEG', async () => (await createImage(900, 900).toBuffer()).subarray(0, 2000)],
  ]) {
    it(`rejects ${title}`, async () => {
      const response = await client.post('/media', buildUploadForm(await getBytes()));

      assert.equal(formatFailure(response), '422 invalid_image');
    });
  }

  it('rejects an image past the pixel limit from its header alone', async () => {
    const bytes = await createImage().toBuffer();
    const sizeOffset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    bytes.writeUInt16BE(60_000, sizeOffset);
    bytes.writeUInt16BE(60_000, sizeOffset + 2);

    const { body } = await client.post('/media', buildUploadForm(bytes));

    assert.match(body.error.message, /at most 25000000 pixels, received 60000 × 60000/);
  });

  for (const [byteCount, expectedStatus] of [
    [MAX_UPLOAD_BYTES, 201],
    [MAX_UPLOAD_BYTES + 1, 413],
    [2 * MAX_UPLOAD_BYTES, 413],
  ]) {
    it(`answers ${expectedStatus} for a file of ${byteCount} bytes`, async () => {
      const paddedBytes = Buffer.concat([await createImage().toBuffer()], byteCount);

      const response = await client.post('/media', buildUploadForm(paddedBytes));

      assert.equal(response.status, expectedStatus);
    });
  }

  for (const [title, body] of [
    ['a form without a file', new FormData()],
    ['a JSON body', { file: 'photo.jpg' }],
  ]) {
    it(`rejects ${title}`, async () => {
      assert.equal(formatFailure(await client.post('/media', body)), '422 invalid_input');
    });
  }
});
