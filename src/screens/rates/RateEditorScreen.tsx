import { Screen } from '../../components/Screen';

export function RateEditorScreen() {
  return <Screen>{null}</Screen>;
}
