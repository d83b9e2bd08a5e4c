import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListArticlesInfiniteQuery } from '../../api/news';
import type { Schemas } from '../../api/types';
import { ChipGroup } from '../../components/ChipGroup';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { NoMatchState } from '../../components/states/NoMatchState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ArticleRow } from './ArticleRow';
import { ArticleRowsSkeleton } from './ArticleRowsSkeleton';
import { NoArticlesState } from './NoArticlesState';
import { useCategoryOptions } from './useCategoryOptions';

export function NewsScreen() {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const [category, setCategory] = useState<Schemas['NewsCategory']>();
  const query = usePagedQuery(['articles', category], useListArticlesInfiniteQuery({ category }));

  return (
    <Screen title={t('news.title')}>
      <ChipGroup
        options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
        value={category}
        onChange={setCategory}
      />
      <PagedList
        query={query}
        getKey={(article) => article.id}
        renderItem={(article) => <ArticleRow article={article} />}
        skeleton={<ArticleRowsSkeleton rowCount={6} />}
        empty={
          category ? <NoMatchState onClear={() => setCategory(undefined)} /> : <NoArticlesState />
        }
      />
    </Screen>
  );
}
