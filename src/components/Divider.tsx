import { View } from 'react-native';

/** A hairline between rows, inset by the gutter. */
export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}
