import { Screen } from '../../components/Screen';

export function FreshnessScreen() {
  return <Screen>{null}</Screen>;
}
