import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';

export const ArticleRow = memo(function ArticleRow({
  article,
}: {
  article: Schemas['ArticleSummary'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { id: article.id })}
      className="flex-row items-center gap-4 px-4 py-3"
    >
      <View className="flex-1 gap-1">
        <Text variant="rowTitle" numberOfLines={3}>
          {article.title}
        </Text>
        <Text variant="caption" color="tertiary">
          {t(`news.categories.${article.category}`)} · {formatRelativeTime(article.publishedAt)}
        </Text>
      </View>
      <RemoteImage
        url={article.thumbnailUrl}
        placeholderIcon={Newspaper}
        className="h-[68px] w-[92px] rounded-tag"
      />
    </Touchable>
  );
});
