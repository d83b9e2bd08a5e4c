import type { PickedImage } from '../device/DeviceServices';
import { baseApi, type StoreDependencies } from './baseApi';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

interface Upload {
  file: PickedImage;
  purpose: Schemas['MediaPurpose'];
  /** Receives the share sent so far, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadMedia: build.mutation<Schemas['Media'], Upload>({
      async queryFn({ file, purpose, onProgress }, { extra }, _options, sendRequest) {
        const { imagePicker } = (extra as StoreDependencies).services;
        const form = new FormData();
        form.append('purpose', purpose);
        form.append('file', await imagePicker.createFormPart(file));
        const { data, error } = await sendRequest({
          method: 'POST',
          url: '/media',
          data: form,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        });
        return error ? { error } : { data: data as Schemas['Media'] };
      },
    }),
  }),
});

export const { useUploadMediaMutation } = mediaApi;
