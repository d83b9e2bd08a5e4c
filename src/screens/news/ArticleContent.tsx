import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { LookupText } from '../dictionary/LookupText';

type ArticleContentProps = Pick<
  Schemas['Article'],
  'title' | 'category' | 'coverUrl' | 'publishedAt' | 'blocks'
> & { onOpenCover?: (url: string) => void };

export function ArticleContent({
  title,
  category,
  coverUrl,
  publishedAt,
  blocks,
  onOpenCover,
}: ArticleContentProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View className="gap-4 px-4">
      <View className="gap-1.5">
        <LookupText role="heading" variant="screenTitle">
          {title}
        </LookupText>
        <Text variant="caption" color="tertiary">
          {t(`news.categories.${category}`)} · {formatDate(publishedAt)}
        </Text>
      </View>
      {coverUrl !== null && (
        <Touchable
          aria-label={t('news.fields.cover')}
          disabled={!onOpenCover}
          onPress={() => onOpenCover?.(coverUrl)}
        >
          <RemoteImage url={coverUrl} className="h-52 rounded-card" />
        </Touchable>
      )}
      {blocks.map(({ type, text }, index) =>
        type === 'heading' ? (
          <LookupText key={index} role="heading" variant="sectionTitle" className="-mb-2 mt-2">
            {text}
          </LookupText>
        ) : (
          <LookupText key={index} variant="prose">
            {text}
          </LookupText>
        ),
      )}
    </View>
  );
}
