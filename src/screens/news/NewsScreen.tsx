import { Screen } from '../../components/Screen';

export function NewsScreen() {
  return <Screen>{null}</Screen>;
}
