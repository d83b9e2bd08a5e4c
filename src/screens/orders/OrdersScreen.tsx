import { Screen } from '../../components/Screen';

export function OrdersScreen() {
  return <Screen>{null}</Screen>;
}
