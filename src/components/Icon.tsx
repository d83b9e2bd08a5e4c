import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  source: Source,
  size = 22,
  color = 'primary',
  isFilled,
}: IconProps) {
  const value = useColors()[color];
  return <Source size={size} color={value} fill={isFilled ? value : 'none'} strokeWidth={1.9} />;
});
