import { View } from 'react-native';

/** The open orders of a labour export company, on its page. */
export function CompanyOrders({ placeId }: { placeId: string }) {
  return <View key={placeId} />;
}
