import { View } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { Text } from './Text';

interface RowLabelProps {
  title: string;
  description?: string;
  color?: ColorRole;
}

/** The text of a menu or settings row. It takes the row's free width. */
export function RowLabel({ title, description, color }: RowLabelProps) {
  return (
    <View className="flex-1">
      <Text variant="rowTitle" weight="regular" color={color}>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="tertiary">
          {description}
        </Text>
      )}
    </View>
  );
}
