import { Screen } from '../../components/Screen';

export function SavedScreen() {
  return <Screen>{null}</Screen>;
}
