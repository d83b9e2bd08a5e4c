import { Screen } from '../../components/Screen';

export function ForumScreen() {
  return <Screen isTab>{null}</Screen>;
}
