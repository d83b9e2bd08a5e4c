import { memo } from 'react';
import { View } from 'react-native';

/** A hairline between rows, inset by the gutter. */
export const Divider = memo(function Divider() {
  return <View className="mx-4 h-px bg-border" />;
});
