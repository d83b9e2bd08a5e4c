import { Screen } from '../../components/Screen';

export function JobsScreen() {
  return <Screen>{null}</Screen>;
}
