import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookCheck from 'lucide-react-native/icons/book-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';

const SECTIONS = [
  {
    name: 'community',
    rows: [
      { screen: 'ReportQueue', icon: Flag },
      { screen: 'Corrections', icon: BookCheck },
      { screen: 'BannedMembers', icon: Ban },
      { screen: 'ActionLog', icon: ScrollText },
    ],
  },
  {
    name: 'data',
    rows: [
      { screen: 'Freshness', icon: Clock },
      { screen: 'RateEditor', icon: ChartLine },
      { screen: 'ForecastEditor', icon: CloudSun },
    ],
  },
  {
    name: 'publishing',
    rows: [
      { screen: 'ArticleForm', icon: Newspaper },
      { screen: 'VideoForm', icon: CirclePlay },
      { screen: 'PlaceForm', icon: MapPin },
      { screen: 'OrderForm', icon: ClipboardList },
    ],
  },
] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('me.rows.Moderation')}>
      <ScrollView contentContainerClassName="pb-6">
        {SECTIONS.map(({ name, rows }) => (
          <Fragment key={name}>
            <SectionTitle isSubtle title={t(`moderation.sections.${name}`)} />
            {rows.map(({ screen, icon }) => (
              <MenuRow
                key={screen}
                icon={icon}
                title={t(`moderation.screens.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}
