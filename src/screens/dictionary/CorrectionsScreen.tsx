import { Screen } from '../../components/Screen';

export function CorrectionsScreen() {
  return <Screen>{null}</Screen>;
}
