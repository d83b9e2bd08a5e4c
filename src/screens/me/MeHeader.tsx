import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRequireSession } from '../../hooks/useMemberAction';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';

export function GuestHeader() {
  const { t } = useTranslation();
  const requireSession = useRequireSession();
  return (
    <Card className="mx-4 mb-2 mt-1 gap-4">
      <View className="flex-row items-center gap-4">
        <Logo size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{t('me.guestTitle')}</Text>
          <Text variant="caption" color="tertiary">
            {t('me.guestMessage')}
          </Text>
        </View>
      </View>
      <Button label={t('common.signIn')} onPress={requireSession} />
    </Card>
  );
}

export function MemberHeader({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <View className="gap-3 px-4 py-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={60} />
        <View className="flex-1">
          <Text variant="sectionTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {user.city ? getLocalName(user.city, language) : user.email}
          </Text>
        </View>
        {!user.banned && (
          <IconButton
            icon={Pencil}
            size={20}
            color="secondary"
            className="rounded-control bg-muted"
            label={t('me.editProfile')}
            onPress={() => navigation.navigate('EditProfile', { user })}
          />
        )}
      </View>
      {user.banned && (
        <Notice
          tone="danger"
          icon={Ban}
          title={t('errorCodes.account_restricted')}
          message={t('me.restrictedMessage')}
        />
      )}
    </View>
  );
}
