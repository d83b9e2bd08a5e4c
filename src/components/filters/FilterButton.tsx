import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FilterButtonProps {
  /** Read by screen readers. */
  label: string;
  activeCount: number;
  onPress: () => void;
}

/** Opens a list's filter sheet. As tall as the `SearchField` beside it. */
export function FilterButton({ label, activeCount, onPress }: FilterButtonProps) {
  const isActive = activeCount > 0;
  return (
    <Touchable
      feedback="shrink"
      aria-label={isActive ? `${label}, ${activeCount}` : label}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-control px-3 ${isActive ? 'bg-brand-subtle' : 'bg-muted'}`}
    >
      <Icon source={SlidersHorizontal} size={20} color={isActive ? 'brand' : 'primary'} />
      {isActive && (
        <Text variant="label" color="brand">
          {activeCount}
        </Text>
      )}
    </Touchable>
  );
}
