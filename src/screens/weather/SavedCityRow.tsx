import House from 'lucide-react-native/icons/house';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { CityChange } from '../../api/weatherCities';
import { ActionMenuButton } from '../../components/sheets/ActionMenuButton';
import type { MenuAction } from '../../components/sheets/useActionMenu';
import { Touchable } from '../../components/Touchable';
import { TodaySummary } from './TodaySummary';

interface SavedCityRowProps {
  city: Schemas['City'];
  isHome: boolean;
  onSelect: () => void;
  onChange: (change: CityChange) => void;
}

export function SavedCityRow({ city, isHome, onSelect, onChange }: SavedCityRowProps) {
  const { t } = useTranslation();
  const homeAction: MenuAction = {
    label: t('weather.setHome'),
    icon: House,
    onPress: () => onChange({ type: 'setHome', city }),
  };
  const removeAction: MenuAction = {
    label: t('weather.remove'),
    icon: Trash2,
    isDestructive: true,
    onPress: () => onChange({ type: 'remove', city }),
  };
  return (
    <View className="mx-4 flex-row items-center border-b border-border">
      <Touchable onPress={() => onSelect()} className="flex-1 py-2.5">
        <TodaySummary city={city} tagLabel={isHome ? t('weather.isHome') : undefined} isCompact />
      </Touchable>
      <View className="-mr-2.5">
        <ActionMenuButton
          color="tertiary"
          actions={isHome ? [removeAction] : [homeAction, removeAction]}
        />
      </View>
    </View>
  );
}
