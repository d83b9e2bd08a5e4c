import { Screen } from '../../components/Screen';

export function ConversationsScreen() {
  return <Screen>{null}</Screen>;
}
