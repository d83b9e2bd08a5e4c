import { Screen } from '../../components/Screen';

export function PlacesScreen() {
  return <Screen isTab>{null}</Screen>;
}
