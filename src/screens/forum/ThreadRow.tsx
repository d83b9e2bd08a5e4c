import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { StatusTag } from '../../components/content/StatusTag';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Schemas['Thread'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getAuthorName = useAuthorName();
  const { formatNumber, formatRelativeTime } = useFormatters();
  const [thumbnailUrl] = thread.thumbnailUrls;

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { id: thread.id })}
      className="gap-1.5 px-4 py-3.5"
    >
      <View className="flex-row gap-1.5">
        <Tag label={t(`forum.topics.${thread.topic}`)} />
        <StatusTag status={thread.status} />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={3}>
            {thread.title}
          </Text>
          {thread.body !== '' && (
            <Text variant="label" weight="regular" color="secondary" numberOfLines={2}>
              {thread.body.replace(/\s+/g, ' ')}
            </Text>
          )}
        </View>
        {thumbnailUrl && <RemoteImage url={thumbnailUrl} className="h-16 w-16 rounded-tag" />}
      </View>
      <View className="flex-row items-center">
        <AuthorAvatar author={thread.author} size={24} />
        <Text variant="caption" color="tertiary" numberOfLines={1} className="ml-2 shrink">
          {getAuthorName(thread.author)}
        </Text>
        <Text variant="caption" color="tertiary" className="shrink-0 grow pr-3">
          {`\u00a0· ${formatRelativeTime(thread.lastActivityAt)}`}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon source={MessageSquare} size={16} color="tertiary" />
          <Text
            variant="caption"
            color="tertiary"
            aria-label={t('forum.replyCount', { total: formatNumber(thread.replyCount) })}
          >
            {formatNumber(thread.replyCount)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});
