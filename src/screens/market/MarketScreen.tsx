import { Screen } from '../../components/Screen';

export function MarketScreen() {
  return <Screen>{null}</Screen>;
}
