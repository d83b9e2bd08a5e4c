import { Screen } from '../../components/Screen';

export function NotificationsScreen() {
  return <Screen>{null}</Screen>;
}
