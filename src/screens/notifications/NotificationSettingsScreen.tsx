import { Screen } from '../../components/Screen';

export function NotificationSettingsScreen() {
  return <Screen>{null}</Screen>;
}
