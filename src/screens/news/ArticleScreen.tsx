import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDeleteArticleMutation, useGetArticleQuery } from '../../api/news';
import type { Schemas } from '../../api/types';
import { EditorialMenuButton } from '../../components/content/EditorialMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { QueryScrollView } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useShareText } from '../../hooks/useShareText';
import { ArticleContent } from './ArticleContent';

function ArticleActions({ article }: { article: Schemas['Article'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShareText();
  const [deleteArticle] = useDeleteArticleMutation();
  return (
    <>
      <IconButton
        icon={ShareIcon}
        label={t('common.share')}
        onPress={() => shareText(`${article.title}\n${article.shareUrl}`)}
      />
      <SaveButton targetType="news" targetId={article.id} isSaved={article.isSaved} />
      <EditorialMenuButton
        onEdit={() => navigation.navigate('ArticleForm', { article })}
        onDelete={() => deleteArticle(article.id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}

export function ArticleScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const query = useCachedQuery(['article', id], useGetArticleQuery(id));
  const openCover = (url: string) => navigation.navigate('ImageViewer', { urls: [url], index: 0 });
  return (
    <Screen actions={query.data && <ArticleActions article={query.data} />}>
      <QueryScrollView query={query}>
        {(article) => <ArticleContent {...article} onOpenCover={openCover} />}
      </QueryScrollView>
    </Screen>
  );
}
