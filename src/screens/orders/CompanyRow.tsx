import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RatingSummary } from '../places/RatingSummary';

interface CompanyRowProps {
  company: Schemas['OrderCompany'];
  caption: string;
  onPress: () => void;
}

export function CompanyRow({ company, caption, onPress }: CompanyRowProps) {
  return (
    <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 px-4 py-2.5">
      <IconTile icon={Building} />
      <View className="flex-1">
        <Text variant="rowTitle">{company.name}</Text>
        <RatingSummary ratingAvg={company.ratingAvg} ratingCount={company.ratingCount} />
        <Text variant="caption" color="tertiary" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <Icon source={ChevronRight} size={20} color="tertiary" />
    </Touchable>
  );
}
