import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from '../../http/errors.js';
import type { BodyParser } from '../../http/route.js';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

const readUpload = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 100 } }).single(
    'file',
  ),
);

function throwUploadError(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, 'image_too_large', `file is larger than ${MAX_FILE_BYTES} bytes`, {
      file: 'too_large',
    });
  }
  throw new ApiError(400, 'malformed_request', 'Expected multipart data with one part named file');
}

/** Holds the file in memory, so that a broken upload leaves nothing on disk. */
export const uploadParser: BodyParser = {
  contentType: 'multipart/form-data',
  async parseBody(request, response) {
    await readUpload(request, response).catch(throwUploadError);
    return { ...request.body, file: request.file?.buffer };
  },
};
