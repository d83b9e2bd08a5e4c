import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, RequestBody, Schemas } from './types';

const newsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listArticles: build.infiniteQuery<Schemas['ArticlePage'], QueryParams<'listArticles'>, Cursor>(
      defineContentList('/news'),
    ),
    getArticle: build.query<Schemas['Article'], string>(defineContentItem('/news')),
    saveArticle: build.mutation<Schemas['Article'], SaveRequest<'createArticle'>>(
      defineContentSave('/news'),
    ),
    deleteArticle: build.mutation<void, string>(defineContentDeletion('/news')),
    previewArticle: build.mutation<Schemas['ArticlePreview'], RequestBody<'previewArticle'>>({
      query: (data) => ({ method: 'POST', url: '/moderation/news-preview', data }),
    }),
  }),
});

export const {
  useListArticlesInfiniteQuery,
  useGetArticleQuery,
  useSaveArticleMutation,
  useDeleteArticleMutation,
  usePreviewArticleMutation,
} = newsApi;
