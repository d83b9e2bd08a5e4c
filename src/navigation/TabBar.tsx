import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const TAB_ICONS = {
  Home: House,
  Learn: BookOpen,
  Places: MapPin,
  Forum: MessagesSquare,
  Me: UserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'tertiary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1"
          >
            <Icon source={TAB_ICONS[name]} size={24} color={color} />
            <Text
              variant="tab"
              color={color}
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
