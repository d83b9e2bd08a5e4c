import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorLink } from '../../components/content/Author';
import { HiddenNotice } from '../../components/content/HiddenNotice';
import { usePostCaption } from '../../components/content/usePostCaption';
import { Divider } from '../../components/Divider';
import { ImageGrid } from '../../components/images/ImageGrid';
import { SectionTitle } from '../../components/SectionTitle';
import { Tag } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { LookupText } from '../dictionary/LookupText';

export function ThreadPost({ thread }: { thread: Schemas['Thread'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const caption = usePostCaption(thread);
  return (
    <>
      <View className="gap-2.5 px-4 pb-4">
        {thread.status === 'hidden' && <HiddenNotice />}
        <View className="flex-row">
          <Tag label={t(`forum.topics.${thread.topic}`)} />
        </View>
        <LookupText role="heading" variant="screenTitle">
          {thread.title}
        </LookupText>
        <AuthorLink author={thread.author} caption={caption} />
        {thread.body !== '' && <LookupText variant="prose">{thread.body}</LookupText>}
        <ImageGrid urls={thread.imageUrls} />
      </View>
      <Divider />
      {thread.replyCount > 0 && (
        <SectionTitle
          isSubtle
          title={t('forum.replyCount', { total: formatNumber(thread.replyCount) })}
        />
      )}
    </>
  );
}
