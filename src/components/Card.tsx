import { View, type ViewProps } from 'react-native';
import { shadows } from '../theme/tokens';

export function Card({ className = '', ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={`rounded-card border border-border bg-surface p-4 ${className}`}
      style={{ boxShadow: shadows.card }}
      {...props}
    />
  );
}
