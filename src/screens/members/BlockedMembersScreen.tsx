import { Screen } from '../../components/Screen';

export function BlockedMembersScreen() {
  return <Screen>{null}</Screen>;
}
