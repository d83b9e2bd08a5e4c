import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const readGzipText = (path: string): string => gunzipSync(readFileSync(path)).toString();
