import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar } from '../Avatar';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Author = Schemas['Author'];

/** Returns `getAuthorName`, which translates the name of a deleted account. */
export function useAuthorName() {
  const { t } = useTranslation();
  return (author: Author) => (author.isDeleted ? t('content.deletedUser') : author.displayName);
}

export function AuthorAvatar({ author, size }: { author: Author; size?: number }) {
  const name = author.isDeleted ? null : author.displayName;
  return <Avatar name={name} imageUrl={author.avatarUrl} size={size} />;
}

/** An author's avatar and name, which open the profile, above a caption such as the time. */
export function AuthorLink({ author, caption }: { author: Author; caption?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAuthorName()(author);
  return (
    <Touchable
      role="link"
      aria-label={name}
      disabled={author.isDeleted}
      onPress={() => navigation.navigate('Profile', { id: author.id })}
      className="min-h-11 shrink flex-row items-center gap-2.5"
    >
      <AuthorAvatar author={author} size={36} />
      <View className="shrink">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {author.isModerator && (
            <View className="shrink-0">
              <Tag tone="info" label={t('content.moderator')} />
            </View>
          )}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="tertiary">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
