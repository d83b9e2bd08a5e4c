import { Screen } from '../../components/Screen';

export function PeopleNearbyScreen() {
  return <Screen>{null}</Screen>;
}
