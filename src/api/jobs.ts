import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

export interface StatusRequest {
  id: string;
  status: Schemas['VacancyStatus'];
}

/** The endpoint that closes or reopens a job or an order of the collection at `url`. */
export function defineStatusUpdate(url: string) {
  return {
    query: ({ id, ...data }: StatusRequest) => ({
      method: 'PUT',
      url: `${url}/${id}/status`,
      data,
    }),
    invalidatesTags: ['Content'] as const,
  };
}

const jobsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listJobs: build.infiniteQuery<Schemas['JobPage'], QueryParams<'listJobs'>, Cursor>(
      defineContentList('/jobs'),
    ),
    getJob: build.query<Schemas['Job'], string>(defineContentItem('/jobs')),
    saveJob: build.mutation<Schemas['Job'], SaveRequest<'createJob'>>(defineContentSave('/jobs')),
    setJobStatus: build.mutation<Schemas['Job'], StatusRequest>(defineStatusUpdate('/jobs')),
    deleteJob: build.mutation<void, string>(defineContentDeletion('/jobs')),
  }),
});

export const {
  useListJobsInfiniteQuery,
  useGetJobQuery,
  useSaveJobMutation,
  useSetJobStatusMutation,
  useDeleteJobMutation,
} = jobsApi;
