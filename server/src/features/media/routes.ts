import { z } from 'zod';
import { HOUR_MS } from '../../clock.js';
import { ForbiddenError } from '../../http/errors.js';
import { defineRoute, RawResponse } from '../../http/route.js';
import {
  fileNameParamsSchema,
  mediaSchema,
  mediaUploadSchema,
  signatureQuerySchema,
  type MediaVariant,
} from './schemas.js';
import { getMediaDirectory, storeImage } from './storage.js';
import { uploadParser } from './uploadParser.js';
import { buildMediaUrl, buildSignedMediaUrl, isSignatureValid } from './urls.js';

const imageSchema = z.string().meta({ format: 'binary' });

function createImageResponse(directory: string, fileName: string, cacheControl: string) {
  const headers = { 'Cache-Control': cacheControl, 'Cross-Origin-Resource-Policy': 'cross-origin' };
  return new RawResponse((response) => response.sendFile(fileName, { root: directory, headers }));
}

const uploadMedia = defineRoute({
  method: 'post',
  path: '/media',
  operationId: 'uploadMedia',
  summary: 'Upload a JPEG or PNG image of up to 5 MB and 52 megapixels',
  access: 'member',
  rateLimit: { name: 'upload', max: 200, windowMs: HOUR_MS },
  bodyParser: uploadParser,
  body: mediaUploadSchema,
  status: 201,
  response: mediaSchema,
  async handler({ viewer, body: { file, purpose }, ...context }) {
    const media = await storeImage(context, { ownerId: viewer.id, purpose, source: file });
    const buildUrl = (variant: MediaVariant) =>
      purpose === 'chat'
        ? buildSignedMediaUrl(context, media.id, variant)
        : buildMediaUrl(context.config, media.id, variant);
    return { ...media, url: buildUrl('full'), thumbnailUrl: buildUrl('thumbnail') };
  },
});

const getImage = defineRoute({
  method: 'get',
  path: '/media/:fileName',
  operationId: 'getImage',
  summary: 'Download an avatar or a post image',
  access: 'public',
  params: fileNameParamsSchema,
  response: imageSchema,
  responseType: 'image/jpeg',
  handler({ config, params }) {
    const directory = getMediaDirectory(config, 'post');
    return createImageResponse(directory, params.fileName, 'public, max-age=31536000, immutable');
  },
});

const getPrivateImage = defineRoute({
  method: 'get',
  path: '/media/private/:fileName',
  operationId: 'getPrivateImage',
  summary: 'Download a chat image through its signed URL',
  access: 'public',
  params: fileNameParamsSchema,
  query: signatureQuerySchema,
  response: imageSchema,
  responseType: 'image/jpeg',
  handler({ params, query, ...context }) {
    if (!isSignatureValid(context, params.fileName, query)) {
      throw new ForbiddenError('signature is invalid or has expired');
    }
    const directory = getMediaDirectory(context.config, 'chat');
    return createImageResponse(directory, params.fileName, 'private, max-age=3600');
  },
});

export const mediaRoutes = [uploadMedia, getImage, getPrivateImage];
