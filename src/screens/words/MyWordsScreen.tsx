import { Screen } from '../../components/Screen';

export function MyWordsScreen() {
  return <Screen>{null}</Screen>;
}
