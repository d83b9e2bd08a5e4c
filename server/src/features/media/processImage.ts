import sharp from 'sharp';
import { ApiError } from '../../http/errors.js';
import type { MediaPurpose } from './schemas.js';

const MAX_PIXEL_COUNT = 52_000_000;
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** The longest side, in pixels. */
const SIZES: Record<MediaPurpose, { full: number; thumbnail: number }> = {
  avatar: { full: 768, thumbnail: 256 },
  post: { full: 2048, thumbnail: 640 },
  chat: { full: 2048, thumbnail: 640 },
};

function throwUnsupportedImage(): never {
  throw new ApiError(400, 'unsupported_image', 'file must be a complete JPEG or PNG image', {
    file: 'invalid',
  });
}

/** Rotates the image upright. sharp writes no metadata unless asked to. */
function encodeJpeg(source: Buffer, maxSide: number) {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
}

export async function processImage(source: Buffer, purpose: MediaPurpose) {
  // Checked first, so that sharp's decoders for other formats never see an upload.
  const hasSignature = (signature: Buffer) =>
    signature.equals(source.subarray(0, signature.length));
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) throwUnsupportedImage();

  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(413, 'image_too_large', `file has more than ${MAX_PIXEL_COUNT} pixels`, {
      file: 'too_large',
    });
  }

  const full = await encodeJpeg(source, SIZES[purpose].full).catch(throwUnsupportedImage);
  const thumbnail = await encodeJpeg(full.data, SIZES[purpose].thumbnail);
  return {
    files: { full: full.data, thumbnail: thumbnail.data },
    width: full.info.width,
    height: full.info.height,
  };
}
