import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const TILES = [
  { screen: 'Jobs', icon: BriefcaseBusiness },
  { screen: 'Orders', icon: ClipboardList },
  { screen: 'Market', icon: Store },
  { screen: 'Weather', icon: CloudSun },
  { screen: 'Rates', icon: ChartLine },
] as const;

export function HomeTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row px-2">
      {TILES.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          feedback="shrink"
          onPress={() => navigation.navigate(screen)}
          className="flex-1 items-center gap-1.5"
        >
          <View className="aspect-square max-h-[52px] w-3/4 max-w-[52px] items-center justify-center rounded-card bg-muted">
            <Icon source={icon} size={24} />
          </View>
          <Text variant="tag" weight="regular" className="text-center">
            {t(`home.tiles.${screen}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
