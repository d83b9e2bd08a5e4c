import path from 'node:path';

/** A small PNG file for upload tests. */
export const SAMPLE_IMAGE_PATH = path.join(__dirname, 'sample-image.png');
