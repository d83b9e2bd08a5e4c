import { Screen } from '../../components/Screen';

export function RatesScreen() {
  return <Screen>{null}</Screen>;
}
