import BookCheck from 'lucide-react-native/icons/book-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';

interface NotificationRowProps {
  notification: Schemas['Notification'];
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { actor, event, target, isRead, createdAt } = notification;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const isProfile = target.targetType === 'member';
  const preview = isProfile ? '' : target.excerpt || target.title;

  function describeEvent() {
    if (isProfile && (event === 'hidden' || event === 'auto_hidden' || event === 'restored')) {
      return t(`notifications.profileEvents.${event}`);
    }
    const name = actor ? getAuthorName(actor) : '';
    return t(`notifications.events.${event}`, { name, title: target.title });
  }

  return (
    <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3">
      {actor ? (
        <AuthorAvatar author={actor} />
      ) : (
        <IconTile
          icon={target.targetType === 'correction' ? BookCheck : ShieldCheck}
          size={40}
          tone="info"
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? 'regular' : 'semibold'} numberOfLines={3}>
          {describeEvent()}
        </Text>
        {preview !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {preview}
          </Text>
        )}
        <Text variant="caption" color="tertiary">
          {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {!isRead && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          className="mt-2 h-2 w-2 rounded-full bg-saved"
        />
      )}
    </Touchable>
  );
}
