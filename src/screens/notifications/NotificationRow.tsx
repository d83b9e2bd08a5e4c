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
  const preview = target.targetType === 'member' ? '' : target.excerpt || target.title;

  return (
    <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3">
      {actor ? (
        <AuthorAvatar author={actor} />
      ) : (
        <IconTile icon={ShieldCheck} size={40} tone="info" />
      )}
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? 'regular' : 'semibold'} numberOfLines={3}>
          {t(`notifications.events.${event}`, {
            name: actor ? getAuthorName(actor) : '',
            title: target.title,
          })}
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
