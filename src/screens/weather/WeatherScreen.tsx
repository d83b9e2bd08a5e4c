import { Screen } from '../../components/Screen';

export function WeatherScreen() {
  return <Screen>{null}</Screen>;
}
