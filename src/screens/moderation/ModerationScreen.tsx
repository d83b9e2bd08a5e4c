import { Screen } from '../../components/Screen';

export function ModerationScreen() {
  return <Screen>{null}</Screen>;
}
