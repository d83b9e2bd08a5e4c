import { Switch, View } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, description, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View className="min-h-14 flex-row items-center gap-4 py-2.5">
      <RowLabel title={title} description={description} />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors['on-media']}
        trackColor={{ false: colors.tertiary, true: colors.brand }}
      />
    </View>
  );
}
