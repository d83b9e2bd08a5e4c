import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Library from 'lucide-react-native/icons/library';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useCurrentUser } from '../../store/hooks';
import { LEGAL_PAGES, useOpenLegalPage } from '../account/useOpenLegalPage';
import { GuestHeader, MemberHeader } from './MeHeader';
import { PreferenceRows } from './PreferenceRows';

const LEGAL_ICONS = { terms: FileText, rules: HeartHandshake, privacy: LockKeyhole };

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { appVersion } = useDeviceServices();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen isTab title={t('common.tabs.Me')}>
      <ScrollView>
        {user ? <MemberHeader user={user} /> : <GuestHeader />}

        <SectionTitle isSubtle title={t('me.settings')} />
        <PreferenceRows />
        {user && (
          <MenuRow
            icon={KeyRound}
            title={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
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
