import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/Screen';

export function JobScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <Screen title={route.params?.id}>{null}</Screen>;
}
