import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetProfileQuery } from '../../api/account';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { QueryScrollView } from '../../components/states/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { useCurrentUser, useLanguage } from '../../store/hooks';
import { useOpenChat } from '../chat/useOpenChat';
import { ProfileMenuButton } from './ProfileMenuButton';

const AVATAR_SIZE = 96;

function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <View className="items-center gap-4 px-4">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
        <SkeletonBlock width="50%" height={22} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="100%" height={52} />
      </View>
    </SkeletonGroup>
  );
}

function MainAction({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openChat = useOpenChat();

  if (user?.id === profile.id) {
    if (user.banned) return null;
    return (
      <Button
        variant="secondary"
        label={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile', { user })}
      />
    );
  }
  if (profile.isBlocked) {
    return <Notice tone="neutral" icon={UserRoundX} message={t('members.blocked')} />;
  }
  return (
    <Button
      icon={MessageCircle}
      label={t('members.message')}
      onPress={() => openChat({ memberId: profile.id })}
    />
  );
}

function ProfileDetails({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { city, country } = profile;
  const locationNames = [
    city && getLocalName(city, language),
    country && t(`common.countries.${country}`),
  ];
  const location = locationNames.filter(Boolean).join(' · ');

  return (
    <>
      <View className="gap-5 px-4 pb-5">
        {profile.isHidden && (
          <Notice
            tone="danger"
            icon={EyeOff}
            title={t('content.statuses.hidden')}
            message={t('members.hiddenMessage')}
          />
        )}
        <View className="items-center gap-2">
          <Avatar name={profile.displayName} imageUrl={profile.avatarUrl} size={AVATAR_SIZE} />
          <Text role="heading" variant="screenTitle" className="text-center">
            {profile.displayName}
          </Text>
          {profile.role === 'moderator' && <Tag tone="info" label={t('content.moderator')} />}
          {profile.banned && <Tag tone="danger" label={t('members.banned')} />}
          {profile.bio !== '' && (
            <Text color="secondary" className="text-center">
              {profile.bio}
            </Text>
          )}
        </View>
        <MainAction profile={profile} />
      </View>
      <Divider />
      <View className="pt-2">
        {location !== '' && (
          <DetailRow icon={MapPin} label={t('members.location')} value={location} />
        )}
        <DetailRow
          icon={CalendarDays}
          label={t('members.joined')}
          value={formatDate(profile.createdAt)}
        />
      </View>
    </>
  );
}

export function ProfileScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const user = useCurrentUser();
  const query = useCachedQuery(['profile', id], useGetProfileQuery(id));
  return (
    <Screen actions={query.data && user?.id !== id && <ProfileMenuButton profile={query.data} />}>
      <QueryScrollView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => <ProfileDetails profile={profile} />}
      </QueryScrollView>
    </Screen>
  );
}
