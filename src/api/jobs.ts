import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  defineStatusUpdate,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

export interface StatusRequest {
  id: string;
  status: Schemas['VacancyStatus'];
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
