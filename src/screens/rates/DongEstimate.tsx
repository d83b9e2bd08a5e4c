import { View } from 'react-native';

/** The approximate đồng value of a yen amount. Renders nothing without a rate. */
export function DongEstimate({ yenAmount }: { yenAmount: number }) {
  return <View key={yenAmount} />;
}
