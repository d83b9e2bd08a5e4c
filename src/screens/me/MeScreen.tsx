import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Library from 'lucide-react-native/icons/library';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useCurrentUser } from '../../store/hooks';
import { LEGAL_PAGES, useOpenLegalPage } from '../account/useOpenLegalPage';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import { useUnreadNotificationCount } from '../notifications/useUnreadNotificationCount';
import { GuestHeader, MemberHeader } from './MeHeader';
import { MemberMenuRow } from './MemberMenuRow';
import { PreferenceRows } from './PreferenceRows';

const LEGAL_ICONS = { terms: FileText, rules: HeartHandshake, privacy: LockKeyhole };

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { appVersion } = useDeviceServices();
  const openLegalPage = useOpenLegalPage();
  const messageCount = useUnreadMessageCount();
  const notificationCount = useUnreadNotificationCount();

  return (
    <Screen isTab title={t('common.tabs.Me')}>
      <ScrollView>
        {user ? <MemberHeader user={user} /> : <GuestHeader />}

        {user?.role === 'moderator' && <MemberMenuRow screen="Moderation" icon={ShieldCheck} />}

        <SectionTitle isSubtle title={t('me.personal')} />
        <MemberMenuRow screen="MyWords" icon={BookMarked} />
        <MemberMenuRow screen="Saved" icon={Bookmark} />
        <MemberMenuRow screen="MyPosts" icon={SquarePen} />
        <MemberMenuRow screen="Conversations" icon={MessageCircle} badgeCount={messageCount} />
        <MemberMenuRow screen="Notifications" icon={Bell} badgeCount={notificationCount} />

        <SectionTitle isSubtle title={t('me.settings')} />
        <PreferenceRows />
        {user && (
          <>
            <MemberMenuRow screen="NotificationSettings" icon={BellDot} />
            <MemberMenuRow screen="BlockedMembers" icon={UserRoundX} />
            <MenuRow
              icon={KeyRound}
              title={t('account.title')}
              onPress={() => navigation.navigate('Account')}
            />
          </>
        )}

        <SectionTitle isSubtle title={t('me.about')} />
        <MenuRow
          icon={Library}
          title={t('sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
        {LEGAL_PAGES.map((page) => (
          <MenuRow
            key={page}
            icon={LEGAL_ICONS[page]}
            title={t(`account.legal.${page}`)}
            trailingIcon={ExternalLink}
            onPress={() => openLegalPage(page)}
          />
        ))}
        <Text variant="caption" color="tertiary" className="py-6 text-center">
          Hasu {appVersion}
        </Text>
      </ScrollView>
    </Screen>
  );
}
