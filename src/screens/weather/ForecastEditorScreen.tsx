import { Screen } from '../../components/Screen';

export function ForecastEditorScreen() {
  return <Screen>{null}</Screen>;
}
