import { PHOTO_LONG_EDGE_PX } from '@/core/schemas/quotes';
import sharp, { type Sharp } from 'sharp';

import { HttpError } from '../http/errors';

/** A small file can hold a huge image, and decoding it takes time and memory for each pixel. */
const MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_LONG_EDGE_PX = 320;
/** JPEG, PNG and WebP. sharp also parses SVG and TIFF, so other bytes never reach it. */
const IMAGE_SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTE_COUNT = 12;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type EncodedPhoto = Record<PhotoSize, Buffer>;

function rejectImage(): never {
  throw new HttpError('invalid_image', 'file must be a complete JPEG, PNG or WebP image');
}

/** sharp writes no EXIF, XMP or IPTC metadata unless it is asked to. */
function encodeJpeg(image: Sharp, longEdgePx: number): Promise<Buffer> {
  return image
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Re-encodes an upload as upright JPEGs without metadata, or throws `invalid_image`. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (!IMAGE_SIGNATURE.test(upload.toString('latin1', 0, SIGNATURE_BYTE_COUNT))) rejectImage();
  // Some phones write JPEGs that decode with a warning, which sharp rejects by default.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} × ${height}`;
    throw new HttpError('invalid_image', message);
  }
  const full = await encodeJpeg(image, PHOTO_LONG_EDGE_PX).catch(rejectImage);
  return { full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_LONG_EDGE_PX) };
}
