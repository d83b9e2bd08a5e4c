import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useListArticlesInfiniteQuery } from '../../api/news';
import { Divider } from '../../components/Divider';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryView } from '../../components/states/QueryView';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ArticleRow } from './ArticleRow';
import { ArticleRowsSkeleton } from './ArticleRowsSkeleton';
import { NoArticlesState } from './NoArticlesState';

const ARTICLE_COUNT = 5;

/** Home's newest articles. */
export function LatestNews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['articles', undefined], useListArticlesInfiniteQuery({}));
  return (
    <>
      <SectionTitle
        title={t('news.latest')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('News') }}
      />
      <QueryView query={query} skeleton={<ArticleRowsSkeleton rowCount={3} />}>
        {(articles) =>
          articles.length === 0 ? (
            <NoArticlesState />
          ) : (
            articles.slice(0, ARTICLE_COUNT).map((article) => (
              <Fragment key={article.id}>
                <ArticleRow article={article} />
                <Divider />
              </Fragment>
            ))
          )
        }
      </QueryView>
    </>
  );
}
