import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/Screen';

export function PlaceFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>) {
  return <Screen title={route.params?.id}>{null}</Screen>;
}
