import { useNavigation } from '@react-navigation/native';

/** Returns `openShop`, which goes back to the shop's page if that is already in the stack. */
export function useOpenShop() {
  const navigation = useNavigation();
  return (id: string) => navigation.navigate('Shop', { id }, { pop: true });
}
