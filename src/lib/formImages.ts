import { z } from 'zod';
import type { PickedImage } from '../device/DeviceServices';

/** An image in a form. It is JSON, so a draft holds it. */
export interface FormImage {
  /** Unique within the field. */
  key: string;
  /** The local file; null for an image that was already posted. */
  file: PickedImage | null;
  /** Null until the upload succeeds. */
  url: string | null;
}

export const formImageSchema = z.object({
  key: z.string(),
  file: z.object({ uri: z.string() }).nullable(),
  url: z.string().nullable(),
});

export function toFormImages(urls: readonly string[]): FormImage[] {
  return urls.map((url) => ({ key: url, file: null, url }));
}

export function toImageUrls(images: readonly FormImage[]): string[] {
  return images.flatMap((image) => image.url ?? []);
}

/** For a field that holds one image at most. */
export const toFormImage = (url: string | null | undefined) => toFormImages(url ? [url] : []);

export const toImageUrl = (images: readonly FormImage[]) => toImageUrls(images)[0] ?? null;

/** True for the value of an image field in which an upload is running or has failed. */
export function hasPendingImage(value: unknown): boolean {
  return Array.isArray(value) && value.some((item: Partial<FormImage>) => item.url === null);
}
