import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { refetchOpenQueries } from '../../api/refetchOpenQueries';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { usePullToRefresh } from '../../components/states/usePullToRefresh';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAppDispatch } from '../../store/hooks';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import { LatestNews } from '../news/LatestNews';
import { useUnreadNotificationCount } from '../notifications/useUnreadNotificationCount';
import { RateStrip } from '../rates/RateStrip';
import { WeatherCard } from '../weather/WeatherCard';
import { HomeTiles } from './HomeTiles';

function InboxButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  return (
    <>
      <IconButton
        icon={MessageCircle}
        label={t('me.rows.Conversations')}
        badgeCount={useUnreadMessageCount()}
        onPress={() => runMemberAction(() => navigation.navigate('Conversations'))}
      />
      <IconButton
        icon={Bell}
        label={t('me.rows.Notifications')}
        badgeCount={useUnreadNotificationCount()}
        onPress={() => runMemberAction(() => navigation.navigate('Notifications'))}
      />
    </>
  );
}

/** Each section loads, caches and fails by itself. */
export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const refreshControl = usePullToRefresh(() => refetchOpenQueries(dispatch));

  return (
    <Screen isTab title="Hasu" titleAccessory={<Logo />} actions={<InboxButtons />}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom: 16 }}>
        <View className="gap-4 px-4 pb-4">
          <SearchButton
            label={t('home.search')}
            onPress={() => navigation.navigate('Dictionary')}
          />
          <RateStrip />
          <WeatherCard />
        </View>
        <HomeTiles />
        <LatestNews />
      </ScrollView>
    </Screen>
  );
}
